import { useEffect, useId } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { gradients } from './theme';

const ROTATION_DURATION_MS = 1200;
const RADIUS = 10;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface LoaderRingProps {
  label: string;
  size?: number;
}

export function LoaderRing({ label, size = 28 }: LoaderRingProps) {
  const gradientId = useId();
  const degrees = useSharedValue(0);
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));

  useEffect(() => {
    const turn = withTiming(360, { duration: ROTATION_DURATION_MS, easing: Easing.linear });
    degrees.set(withRepeat(turn, -1));
  }, [degrees]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[{ width: size, height: size }, rotation]}
    >
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            {gradients.accent.map((color, index) => (
              <Stop key={color} offset={index / (gradients.accent.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Circle
          cx={12}
          cy={12}
          r={RADIUS}
          fill="none"
          stroke={`url(#${gradientId})`}
          strokeWidth={2.75}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE * 0.8, CIRCUMFERENCE]}
        />
      </Svg>
    </Animated.View>
  );
}
