import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { LoaderRing } from './LoaderRing';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  size?: number;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 22,
  isLoading = false,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      className="h-touch w-touch items-center justify-center rounded-full active:bg-white/10"
    >
      {isLoading ? (
        <LoaderRing label="Working" size={size} />
      ) : (
        <Icon name={icon} size={size} color={color} />
      )}
    </Pressable>
  );
}
