import { clsx } from 'clsx';
import { Pressable, View, type PressableProps, type ViewProps } from 'react-native';

const CARD_CLASSES = 'overflow-hidden rounded-card border border-white/10 bg-surface/60';

export function Card({ className, ...props }: ViewProps) {
  return <View className={clsx(CARD_CLASSES, className)} {...props} />;
}

/** A card tinted with the primary colour, for the most important content of a screen. */
export function AccentCard({ className, ...props }: ViewProps) {
  return (
    <View
      className={clsx('rounded-card border border-primary/30 bg-primary/10', className)}
      {...props}
    />
  );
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
