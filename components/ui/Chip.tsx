import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { applyOpacity, textColors } from './theme';

interface ChipProps {
  label: string;
  icon?: IconName;
  color?: string;
}

export function Chip({ label, icon, color = textColors.secondary }: ChipProps) {
  return (
    <View
      className="max-w-full shrink flex-row items-center gap-1 rounded-chip border px-1.5 py-0.5"
      style={{ backgroundColor: applyOpacity(color, 0.15), borderColor: applyOpacity(color, 0.3) }}
    >
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="badge" numberOfLines={1} className="shrink" style={{ color }}>
        {label}
      </Text>
    </View>
  );
}
