import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from '../../ui/Text';

interface UsageBarProps {
  label: string;
  count: number;
  limit: number;
}

export function UsageBar({ label, count, limit }: UsageBarProps) {
  const isExhausted = count >= limit;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={limit}
      aria-valuenow={count}
      aria-valuetext={`${count} of ${limit}`}
      className="gap-2"
    >
      <View className="flex-row justify-between">
        <Text variant="label" tone="secondary">
          {label}
        </Text>
        <Text variant="label" tone={isExhausted ? 'warning' : 'primary'}>
          {count}/{limit}
        </Text>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-white/10">
        <View
          className={clsx('h-full rounded-full', isExhausted ? 'bg-warning' : 'bg-primary')}
          style={{ width: `${Math.min(1, count / limit) * 100}%` }}
        />
      </View>
    </View>
  );
}
