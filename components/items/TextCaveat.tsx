import { View } from 'react-native';

import type { Item } from '../../services/api/types';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { textColors } from '../ui/theme';
import type { TextSectionField } from './textSections';

function getCaveat(item: Item, field: TextSectionField): string | null {
  if (field === 'transcript' && item.processing_notice === 'low_accuracy_transcript') {
    return 'Rough transcript: it may have mistakes. Check amounts and names against the original.';
  }
  if (field === 'screen_text' && item.screen_text?.includes('[?]')) {
    return '[?] marks a character that couldn’t be read. Check the original.';
  }
  return null;
}

interface TextCaveatProps {
  item: Item;
  field: TextSectionField;
}

/** Warns about the accuracy of one of the item's texts, if there is reason to. */
export function TextCaveat({ item, field }: TextCaveatProps) {
  const caveat = getCaveat(item, field);
  if (!caveat) return null;

  return (
    <View className="flex-row gap-2 rounded-control bg-background/50 px-3 py-2.5">
      <Icon name="information-circle" size={17} color={textColors.info} />
      <Text variant="caption" tone="secondary" className="flex-1">
        {caveat}
      </Text>
    </View>
  );
}
