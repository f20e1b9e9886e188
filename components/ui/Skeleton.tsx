import { clsx } from 'clsx';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from './Card';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  children: ReactNode;
}

/** Pulses its placeholder shapes and announces them as one progress indicator. */
export function Skeleton({ children }: SkeletonProps) {
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[{ gap: 12 }, pulse]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonLineProps {
  className: string;
}

export function SkeletonLine({ className }: SkeletonLineProps) {
  return <View className={clsx('h-3.5 rounded-full bg-white/10', className)} />;
}

interface TextCardSkeletonProps {
  paragraphCount?: number;
}

export function TextCardSkeleton({ paragraphCount = 1 }: TextCardSkeletonProps) {
  return (
    <Skeleton>
      <Card className="gap-7 px-4 py-5">
        {Array.from({ length: paragraphCount }, (_, index) => (
          <View key={index} className="gap-3.5">
            <SkeletonLine className="w-1/3" />
            <SkeletonLine className="w-full" />
            <SkeletonLine className="w-5/6" />
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}

interface CardListSkeletonProps {
  rowCount?: number;
}

export function CardListSkeleton({ rowCount = 5 }: CardListSkeletonProps) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="h-28 flex-row">
          <View className="w-[30%] max-w-32 bg-white/10" />
          <View className="flex-1 justify-center gap-3 p-3.5">
            <SkeletonLine className="w-11/12" />
            <SkeletonLine className="w-2/3" />
            <SkeletonLine className="w-1/3" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
