import { Pressable, View } from 'react-native';

import type { ItemSummary } from '../../services/api/types';
import { ItemCover } from '../items/ItemCover';
import { ItemMetadata } from '../items/ItemMetadata';
import { useOpenItem } from '../items/useOpenItem';
import { formatRelativeDate } from '../ui/formatting';
import { Text } from '../ui/Text';

interface SourceCardProps {
  item: ItemSummary;
  citationNumber: number;
}

export function SourceCard({ item, citationNumber }: SourceCardProps) {
  const openItem = useOpenItem();

  return (
    <Pressable
      role="button"
      aria-label={`Source ${citationNumber}: ${item.title}`}
      onPress={() => openItem(item.id)}
      className="flex-row items-center gap-3 rounded-control border border-white/10 bg-background/50 p-2 pr-3 active:opacity-70"
    >
      <View className="h-14 w-14 overflow-hidden rounded-lg">
        <ItemCover item={item} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="label" numberOfLines={2}>
          {item.title}
        </Text>
        <ItemMetadata item={item} detail={formatRelativeDate(item.created_at)} />
      </View>
      <Text variant="citation" tone="accent">
        [{citationNumber}]
      </Text>
    </Pressable>
  );
}
