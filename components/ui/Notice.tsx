import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { applyOpacity, colors, textColors } from './theme';

export type NoticeTone = 'info' | 'success' | 'warning' | 'danger';

export const NOTICE_ICONS: Record<NoticeTone, IconName> = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  tone: NoticeTone;
  title: string;
  message?: string;
  icon?: IconName;
  /** Action buttons. */
  children?: ReactNode;
}

export function Notice({ tone, title, message, icon = NOTICE_ICONS[tone], children }: NoticeProps) {
  return (
    <View
      className="gap-3 rounded-card border p-3.5"
      style={{
        backgroundColor: applyOpacity(colors[tone], 0.1),
        borderColor: applyOpacity(colors[tone], 0.3),
      }}
    >
      <View
        accessible
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        className={clsx('flex-row gap-2.5', !message && 'items-center')}
      >
        <Icon name={icon} size={19} color={textColors[tone]} />
        <View className="flex-1 gap-0.5">
          <Text variant="label" tone={tone}>
            {title}
          </Text>
          {message && (
            <Text variant="caption" tone="secondary">
              {message}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}
