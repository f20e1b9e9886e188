import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { textColors } from './theme';
import { useIsShortWindow } from './useIsShortWindow';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Action buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const isShortWindow = useIsShortWindow();

  return (
    <View className={clsx('items-center gap-2 px-4', isShortWindow ? 'py-3' : 'py-8')}>
      <View className={clsx('rounded-full bg-primary/5', isShortWindow ? 'p-2' : 'mb-3 p-3')}>
        <View
          className={clsx(
            'items-center justify-center rounded-full border border-primary/20 bg-primary/10',
            isShortWindow ? 'h-16 w-16' : 'h-24 w-24',
          )}
        >
          <Icon name={icon} size={isShortWindow ? 30 : 44} color={textColors.accent} />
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
