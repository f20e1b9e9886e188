import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { applyOpacity, MAX_BAR_FONT_SCALE, textColors } from './theme';

export interface ChipProps {
  label: string;
  icon?: IconName;
  color?: string;
  isLarge?: boolean;
  isFilled?: boolean;
}

export function Chip({
  label,
  icon,
  color = textColors.accent,
  isLarge = false,
  isFilled = false,
}: ChipProps) {
  const contentColor = isFilled ? textColors.inverse : color;

  return (
    <View
      className={clsx(
        'max-w-full shrink flex-row items-center justify-center rounded-chip border',
        isLarge ? 'gap-1.5 px-2.5 py-1.5' : 'gap-1 px-1.5 py-0.5',
      )}
      style={{
        backgroundColor: isFilled ? color : applyOpacity(color, 0.15),
        borderColor: isFilled ? color : applyOpacity(color, 0.3),
      }}
    >
      {icon && <Icon name={icon} size={isLarge ? 14 : 12} color={contentColor} />}
      <Text
        variant={isLarge ? 'label' : 'badge'}
        numberOfLines={1}
        maxFontSizeMultiplier={isLarge ? MAX_BAR_FONT_SCALE : undefined}
        className="shrink"
        style={{ color: contentColor }}
      >
        {label}
      </Text>
    </View>
  );
}
