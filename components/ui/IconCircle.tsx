import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { applyOpacity, textColors } from './theme';

interface IconCircleProps {
  icon: IconName;
  color?: string;
  size?: number;
}

export function IconCircle({ icon, color = textColors.accent, size = 40 }: IconCircleProps) {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: applyOpacity(color, 0.15) }}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}
