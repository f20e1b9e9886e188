import { View } from 'react-native';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import type { Hue } from './theme';
import { useIsShortWindow } from './useIsShortWindow';

export interface Feature {
  icon: IconName;
  hue: Hue;
  title: string;
  description: string;
}

interface FeatureCardProps {
  features: Feature[];
}

export function FeatureCard({ features }: FeatureCardProps) {
  const isShortWindow = useIsShortWindow();

  return (
    <Card className={isShortWindow ? 'gap-2 px-4 py-3' : 'gap-4 p-4'}>
      {features.map(({ icon, hue, title, description }) => (
        <View key={title} className="flex-row items-center gap-3.5">
          <IconCircle icon={icon} color={hue.light} size={isShortWindow ? 36 : 44} />
          <View className="flex-1 gap-0.5">
            <Text variant="subheading">{title}</Text>
            <Text variant="caption" tone="secondary">
              {description}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
