import { View } from 'react-native';
import { GradientBackground, Icon, Text } from '..';
import { useTheme } from '../../context/ColorSchemeProvider';
import { STATUS_LABELS } from '../../domain/outcome';

const APPEARANCES = {
  pass: { gradient: 'green', icon: 'check' },
  visualOnly: { gradient: 'blue', icon: 'eye' },
  fail: { gradient: 'red', icon: 'close' },
};
const INCOMPLETE_APPEARANCE = { gradient: 'orange', icon: 'clock' };

/** `status` comes from getDisplayStatus; null reads as incomplete. */
export function OutcomeCard({ status, title, subtitle, footnote }) {
  const { tw } = useTheme();
  const { gradient, icon } = APPEARANCES[status] ?? INCOMPLETE_APPEARANCE;
  return (
    <View
      role="group"
      aria-label="Overall status"
      style={tw`gap-3 overflow-hidden rounded-2xl p-4`}
    >
      <GradientBackground gradient={gradient} />
      <View style={tw`flex-row items-center gap-3`}>
        <View
          style={tw`h-12 w-12 items-center justify-center rounded-full bg-onFillTint`}
        >
          <Icon name={icon} color="onFill" size={26} strokeWidth={2.75} />
        </View>
        <View style={tw`flex-1`}>
          <Text variant="reading" color="onFill">
            {STATUS_LABELS[status] ?? 'Incomplete'}
          </Text>
          <Text variant="strong" color="onFill">
            {title}
          </Text>
        </View>
      </View>
      <View style={tw`gap-0.5`}>
        <Text variant="medium" color="onFill">
          {subtitle}
        </Text>
        {footnote ? (
          <Text variant="medium" color="onFill" numberOfLines={2}>
            {footnote}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
