import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { textColors } from './theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Action buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <View className="mb-3 rounded-full bg-primary/5 p-3">
        <View className="h-24 w-24 items-center justify-center rounded-full border border-primary/20 bg-primary/10">
          <Icon name={icon} size={44} color={textColors.accent} />
        </View>
      </View>
      <Text role="heading" variant="heading" className="max-w-xs text-center">
        {title}
      </Text>
      <Text tone="secondary" className="max-w-xs text-center">
        {message}
      </Text>
      {children && <View className="mt-4 min-w-48 gap-2">{children}</View>}
    </View>
  );
}
