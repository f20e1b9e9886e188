import { clsx } from 'clsx';
import { Pressable, View, type PressableProps, type ViewProps } from 'react-native';

const CARD_CLASSES = 'overflow-hidden rounded-card border border-white/10 bg-surface/60';

export function Card({ className, ...props }: ViewProps) {
  return <View className={clsx(CARD_CLASSES, className)} {...props} />;
}

export function PressableCard({ className, ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      className={clsx(CARD_CLASSES, 'active:opacity-70', className)}
      {...props}
    />
  );
}

export function Divider() {
  return <View className="h-px bg-white/10" />;
}
