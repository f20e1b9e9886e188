import { memo } from 'react';

import type { ItemSummary } from '../../services/api/types';
import { PressableCard } from '../ui/Card';
import { describeItem, ItemPreview } from './ItemPreview';
import { useOpenItem } from './useOpenItem';

interface ItemCardProps {
  item: ItemSummary;
}

export const ItemCard = memo(function ItemCard({ item }: ItemCardProps) {
  const openItem = useOpenItem();

  return (
    <PressableCard aria-label={describeItem(item)} onPress={() => openItem(item.id)}>
      <ItemPreview item={item} />
    </PressableCard>
  );
});
