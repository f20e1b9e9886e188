import Ionicons from '@expo/vector-icons/Ionicons';

import { textColors } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative glyph. The enclosing control or the adjacent text supplies the label. */
export function Icon({ name, size = 20, color = textColors.secondary }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
