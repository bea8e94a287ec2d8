import { View } from 'react-native';
import { Text, Touchable } from '../../components';
import { useTheme } from '../../context/ColorSchemeProvider';
import { STEPS } from '../../domain/draft/testDraft';

export function StepBar({ stepIndex, disabled, onSelect }) {
  const { tw } = useTheme();
  return (
    <View role="tablist" style={tw`flex-row gap-1.5 px-4`}>
      {STEPS.map((step, index) => (
        <Touchable
          key={step}
          role="tab"
          aria-selected={index === stepIndex}
          disabled={disabled}
          onPress={() => onSelect(index)}
          style={tw`min-h-11 flex-1 gap-1.5 pt-1`}
        >
          <View
            style={tw.style(
              'h-1 rounded-full',
              index <= stepIndex ? 'bg-primary' : 'bg-neutralTint',
            )}
          />
          <Text
            variant="caption"
            color={index === stepIndex ? 'accent' : 'textSecondary'}
            maxFontSizeMultiplier={1.15}
          >
            {step}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
