import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { applyOpacity, MAX_BAR_FONT_SCALE, textColors } from './theme';

interface ChipButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: string;
  /** When defined, the chip is one option of a radio group. */
  isSelected?: boolean;
}

/** A chip inside a 44-point touch target. */
export function ChipButton({
  label,
  onPress,
  icon,
  color = textColors.accent,
  isSelected,
}: ChipButtonProps) {
  const contentColor = isSelected ? textColors.inverse : color;

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="h-touch min-w-touch max-w-56 justify-center active:opacity-70"
    >
      <View
        className="flex-row items-center justify-center gap-1.5 rounded-chip border px-2.5 py-1.5"
        style={{
          backgroundColor: isSelected ? color : applyOpacity(color, 0.15),
          borderColor: isSelected ? color : applyOpacity(color, 0.3),
        }}
      >
        {icon && <Icon name={icon} size={14} color={contentColor} />}
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          className="shrink"
          style={{ color: contentColor }}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
