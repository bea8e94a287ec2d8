import { View } from 'react-native';
import {
  Banner,
  Icon,
  ListCard,
  ListRow,
  Section,
  Text,
  Touchable,
} from '../../components';
import { VisualQuestionList } from '../../components/testing/VisualQuestionList';
import { useTheme } from '../../context/ColorSchemeProvider';
import { STATUS_LABELS } from '../../domain/outcome';

const REMINDERS = [
  { icon: 'plug', title: 'Plug', subtitle: 'Casing, pins, wiring and fuse' },
  {
    icon: 'cable',
    title: 'Flex',
    subtitle: 'No cuts or joints, gripped at both ends',
  },
  {
    icon: 'eye',
    title: 'Appliance',
    subtitle: 'No damage or overheating, fit for its place',
  },
];
const ANSWER_ICONS = { fail: 'closeCircle', pass: 'checkCircle' };

function BasicVisualCheck({ editor: { testDraft, updateDraft } }) {
  const { tw } = useTheme();
  return (
    <View style={tw`grow justify-between gap-3`}>
      <Section title="Look over">
        <ListCard>
          {REMINDERS.map(reminder => (
            <ListRow key={reminder.title} {...reminder} />
          ))}
        </ListCard>
      </Section>
      <View
        role="radiogroup"
        aria-label="Visual inspection"
        style={tw`max-h-44 grow flex-row gap-3`}
      >
        {Object.entries(ANSWER_ICONS).map(([visualStatus, icon]) => {
          const isSelected = visualStatus === testDraft.visualStatus;
          const color = isSelected ? 'onFill' : visualStatus;
          return (
            <Touchable
              key={visualStatus}
              role="radio"
              aria-checked={isSelected}
              onPress={() => updateDraft({ visualStatus })}
              style={tw.style(
                'flex-1 items-center justify-center gap-1.5 rounded-2xl border py-2',
                isSelected
                  ? `border-${visualStatus}Fill bg-${visualStatus}Fill`
                  : 'border-inputBorder bg-card',
              )}
            >
              <Icon name={icon} size={36} color={color} />
              <Text variant="heading" color={color}>
                {STATUS_LABELS[visualStatus]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function VisualStep({ editor, errors }) {
  return (
    <>
      {errors.visual && <Banner tone="fail" message={errors.visual} />}
      {editor.testDraft.visualMode === 'basic' ? (
        <BasicVisualCheck editor={editor} />
      ) : (
        <VisualQuestionList editor={editor} />
      )}
    </>
  );
}
