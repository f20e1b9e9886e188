import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { LoaderRing } from './LoaderRing';
import { SelectionMark } from './SelectionMark';
import { Text } from './Text';
import { textColors } from './theme';

interface OptionRowProps {
  label: string;
  onPress: () => void;
  description?: string;
  /** Replaces `label` for screen readers when the label is ambiguous out of context. */
  accessibilityLabel?: string;
  icon?: IconName;
  /** Replaces the icon circle. */
  leading?: ReactNode;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Marks a row that opens another screen or a sheet. */
  hasChevron?: boolean;
}

export function OptionRow({
  label,
  onPress,
  description,
  accessibilityLabel = label,
  icon,
  leading,
  role = 'button',
  isSelected,
  isDestructive = false,
  isLoading = false,
  hasChevron = false,
}: OptionRowProps) {
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      aria-busy={isLoading}
      accessibilityHint={description}
      disabled={isLoading}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 py-2.5 active:opacity-60"
    >
      {leading}
      {icon && <IconCircle icon={icon} color={isDestructive ? textColors.danger : undefined} />}
      <View className="flex-1">
        <Text variant="subheading" tone={isDestructive ? 'danger' : 'primary'} numberOfLines={2}>
          {label}
        </Text>
        {description && (
          <Text variant="caption" tone="tertiary" numberOfLines={2}>
            {description}
          </Text>
        )}
      </View>
      {isLoading && <LoaderRing label="Working" size={24} />}
      {!isLoading && isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
      {hasChevron && <Icon name="chevron-forward" size={18} color={textColors.tertiary} />}
    </Pressable>
  );
}
