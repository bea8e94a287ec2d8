import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ColorSchemeProvider';
import { TONE_ICONS } from '../display/Banner';
import { EnterView } from '../display/EnterView';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Card } from '../layout/Card';

const SUCCESS_DURATION_MS = 2500;
const PROBLEM_DURATION_MS = 7000;

/** A message at the top of the screen. Taps pass through it. */
export function Toast({ title, message, tone, onHide }) {
  const { tw, colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const remainingFraction = useSharedValue(1);
  const timeBarStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: remainingFraction.value }],
  }));

  useEffect(() => {
    const duration =
      tone === 'pass' ? SUCCESS_DURATION_MS : PROBLEM_DURATION_MS;
    AccessibilityInfo.announceForAccessibility(`${title}. ${message ?? ''}`);
    remainingFraction.value = withTiming(0, {
      duration,
      easing: Easing.linear,
    });
    const timeoutId = setTimeout(() => onHide(title), duration);
    return () => clearTimeout(timeoutId);
  }, [title, message, tone, onHide, remainingFraction]);

  return (
    <EnterView
      offsetY={-24}
      style={[
        tw`pointer-events-none absolute inset-x-4 items-center`,
        { top: top + 6 },
      ]}
    >
      <Card
        role="status"
        tone={tone}
        style={[
          tw`w-full max-w-md overflow-hidden`,
          { boxShadow: `0 6px 20px ${colors.shadow}` },
        ]}
      >
        <View style={tw`flex-row items-center gap-3 px-3.5 py-3`}>
          <Icon name={TONE_ICONS[tone]} color={tone} size={22} />
          <View style={tw`flex-1 gap-0.5`}>
            <Text variant="strong">{title}</Text>
            {message ? (
              <Text variant="secondary" color="text">
                {message}
              </Text>
            ) : null}
          </View>
        </View>
        <Animated.View
          style={[tw`h-[3px] origin-left bg-${tone}`, timeBarStyle]}
        />
      </Card>
    </EnterView>
  );
}
