import { useState } from 'react';
import { Icon, ListCard, ListRow, StatusBadge, Text } from '../../components';
import { formatCount, joinParts } from '../../domain/text';
import {
  listFailedQuestions,
  VISUAL_ANSWER_LABELS,
  VISUAL_QUESTIONS,
} from '../../domain/visualQuestions';

/** Failed questions always show; a press shows the rest of an extended check. */
export function VisualSummary({
  testRecord: { visualMode, visualStatus, visualAnswers },
}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const failedQuestions = listFailedQuestions(visualAnswers);
  const badge = visualStatus ? (
    <StatusBadge status={visualStatus} />
  ) : (
    <Text variant="label">Not recorded</Text>
  );
  const extendedProps = visualMode === 'extended' && {
    'aria-expanded': isExpanded,
    subtitle: joinParts(
      formatCount(VISUAL_QUESTIONS.length, 'check'),
      formatCount(failedQuestions.length, 'fault'),
    ),
    onPress: () => setIsExpanded(!isExpanded),
    accessory: (
      <>
        {badge}
        <Icon
          name={isExpanded ? 'chevronUp' : 'chevronDown'}
          color="textSecondary"
        />
      </>
    ),
  };

  return (
    <ListCard>
      <ListRow
        title="Visual inspection"
        subtitle="Basic check"
        accessory={badge}
        {...extendedProps}
      />
      {(isExpanded ? VISUAL_QUESTIONS : failedQuestions).map(
        ({ code, text }) => (
          <ListRow
            key={code}
            title={text}
            titleVariant="body"
            accessory={
              ['pass', 'fail'].includes(visualAnswers[code]) ? (
                <StatusBadge status={visualAnswers[code]} />
              ) : (
                <Text variant="label">
                  {VISUAL_ANSWER_LABELS[visualAnswers[code]] ?? 'Not recorded'}
                </Text>
              )
            }
          />
        ),
      )}
    </ListCard>
  );
}
