import { View } from 'react-native';

import { AccentCard } from '../../ui/Card';
import { copyText } from '../../ui/copyText';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { textColors } from '../../ui/theme';

interface SummaryCardProps {
  summary: string;
}

export function SummaryCard({ summary }: SummaryCardProps) {
  return (
    <AccentCard className="pb-4">
      <View className="flex-row items-center gap-2 pl-4 pr-1 pt-1">
        <Icon name="sparkles" size={16} color={textColors.accent} />
        <Text role="heading" variant="label" tone="accent" className="flex-1">
          Summary
        </Text>
        <IconButton
          icon="copy-outline"
          label="Copy summary"
          size={18}
          onPress={() => void copyText(summary, 'Summary')}
        />
      </View>
      <Text selectable variant="reading" className="px-4">
        {summary}
      </Text>
    </AccentCard>
  );
}
