import { View } from 'react-native';
import {
  Button,
  Card,
  ListCard,
  ListRow,
  Section,
  SegmentedControl,
  StatusBadge,
  Text,
} from '..';
import { useTheme } from '../../context/ColorSchemeProvider';
import { formatCount } from '../../domain/text';
import {
  countUnansweredQuestions,
  listFailedQuestions,
  passUnansweredQuestions,
  VISUAL_ANSWER_LABELS,
  VISUAL_QUESTION_GROUPS,
  VISUAL_QUESTIONS,
} from '../../domain/visualQuestions';

const ANSWER_OPTIONS = [
  { value: 'pass', label: VISUAL_ANSWER_LABELS.pass, fill: 'passFill' },
  { value: 'fail', label: VISUAL_ANSWER_LABELS.fail, fill: 'failFill' },
  { value: 'na', label: VISUAL_ANSWER_LABELS.na },
];

export function VisualQuestionList({
  editor: { testDraft, updateDraft, outcome },
}) {
  const { tw } = useTheme();
  const { visualAnswers } = testDraft;
  const unansweredCount = countUnansweredQuestions(visualAnswers);
  const faultCount = listFailedQuestions(visualAnswers).length;

  return (
    <>
      <Card
        role="group"
        aria-label="Visual status"
        tone={faultCount > 0 ? 'fail' : undefined}
        style={tw`min-h-18 justify-center`}
      >
        <ListRow
          title={`${VISUAL_QUESTIONS.length - unansweredCount} of ${
            VISUAL_QUESTIONS.length
          } checked`}
          subtitle={
            faultCount > 0
              ? `Visual Fail · ${formatCount(faultCount, 'fault')}`
              : 'No faults so far'
          }
          accessory={
            unansweredCount > 0 ? (
              <Button
                variant="outline"
                isCompact
                icon="checkAll"
                label="Pass the rest"
                onPress={() =>
                  updateDraft({
                    visualAnswers: passUnansweredQuestions(visualAnswers),
                  })
                }
              />
            ) : (
              outcome.visualStatus && (
                <StatusBadge status={outcome.visualStatus} />
              )
            )
          }
        />
      </Card>
      {VISUAL_QUESTION_GROUPS.map(({ title, questions }) => (
        <Section key={title} title={title}>
          <ListCard>
            {questions.map(({ code, text }) => (
              <View
                key={code}
                style={tw`flex-row flex-wrap items-center gap-x-3 gap-y-2 px-3.5 py-2.5`}
              >
                <Text style={tw`grow-[9] basis-32`}>{text}</Text>
                <SegmentedControl
                  label={text}
                  options={ANSWER_OPTIONS}
                  value={visualAnswers[code]}
                  onChange={answer =>
                    updateDraft({
                      visualAnswers: { ...visualAnswers, [code]: answer },
                    })
                  }
                  style={tw`grow basis-44`}
                />
              </View>
            ))}
          </ListCard>
        </Section>
      ))}
    </>
  );
}
