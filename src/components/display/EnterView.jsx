import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 160;

/** Fades and slides into position from `offsetY` when it mounts. */
export function EnterView({ offsetY, delayMs = 0, style, ...props }) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [{ translateY: (1 - progress.value) * offsetY }],
  }));

  useEffect(() => {
    progress.value = withDelay(
      delayMs,
      withTiming(1, { duration: DURATION_MS }),
    );
  }, [progress, delayMs]);

  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
