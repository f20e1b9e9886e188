import { Pressable } from 'react-native';

import { Chip, type ChipProps } from './Chip';

interface ChipButtonProps extends Pick<ChipProps, 'label' | 'icon' | 'color'> {
  onPress: () => void;
  /** When defined, the chip is one option of a radio group. */
  isSelected?: boolean;
}

/** A chip inside a 44-point touch target. */
export function ChipButton({ onPress, isSelected, ...chipProps }: ChipButtonProps) {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={chipProps.label}
      aria-checked={isSelected}
      onPress={onPress}
      className="h-touch min-w-touch max-w-56 shrink justify-center active:opacity-70"
    >
      <Chip isLarge isFilled={isSelected} {...chipProps} />
    </Pressable>
  );
}
