import { Icon } from './Icon';
import { colors, textColors } from './theme';

interface SelectionMarkProps {
  isSelected: boolean;
}

export function SelectionMark({ isSelected }: SelectionMarkProps) {
  return isSelected ? (
    <Icon name="checkmark-circle" size={26} color={colors.primary} />
  ) : (
    <Icon name="ellipse-outline" size={26} color={textColors.tertiary} />
  );
}
