import { View } from 'react-native';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import type { Hue } from './theme';

export interface Feature {
  icon: IconName;
  hue: Hue;
  title: string;
  description: string;
}

interface FeatureListProps {
  features: Feature[];
}

export function FeatureList({ features }: FeatureListProps) {
  return (
    <View className="gap-4">
      {features.map(({ icon, hue, title, description }) => (
        <View key={title} className="flex-row items-center gap-3.5">
          <IconCircle icon={icon} color={hue.light} size={44} />
          <View className="flex-1 gap-0.5">
            <Text variant="subheading">{title}</Text>
            <Text variant="caption" tone="secondary">
              {description}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
