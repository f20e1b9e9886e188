import { clsx } from 'clsx';
import { Pressable } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { textColors, type TextTone } from './theme';

const VARIANTS = {
  primary: { className: 'border-transparent bg-primary', tone: 'inverse' },
  secondary: { className: 'border-white/10 bg-white/10', tone: 'primary' },
  danger: { className: 'border-danger bg-danger/10', tone: 'danger' },
  text: { className: 'border-transparent', tone: 'accent' },
} as const satisfies Record<string, { className: string; tone: TextTone }>;

const DISABLED = { className: 'border-white/5 bg-white/5', tone: 'tertiary' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when the label is ambiguous out of context. */
  accessibilityLabel?: string;
  /** For a button inside a bar of fixed height. */
  maxFontSizeMultiplier?: number;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  maxFontSizeMultiplier,
  className,
}: ButtonProps) {
  const appearance = isDisabled ? DISABLED : VARIANTS[variant];
  const color = textColors[appearance.tone];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-control border py-2 active:opacity-70',
        isCompact ? 'min-h-touch px-3.5' : 'min-h-pill px-4',
        appearance.className,
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden size={18} color={color} />}
      {!isLoading && icon && <Icon name={icon} size={isCompact ? 17 : 19} color={color} />}
      <Text
        variant={isCompact ? 'label' : 'subheading'}
        tone={appearance.tone}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
