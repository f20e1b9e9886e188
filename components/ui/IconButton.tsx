import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  size?: number;
}

export function IconButton({ icon, label, onPress, color, size = 22 }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-touch w-touch items-center justify-center rounded-full active:bg-white/10"
    >
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  );
}
