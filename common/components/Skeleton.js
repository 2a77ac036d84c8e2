import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii } from '../theme/theme';
import { useTheme } from '../theme/useTheme';

/** A pulsing block in the shape of loading content. Reanimated stops it under reduced motion. */
export default function Skeleton({ width = '100%', height = 12, radius = radii.tag }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.skeleton },
        pulseStyle,
      ]}
    />
  );
}
