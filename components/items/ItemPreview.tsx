import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ItemSummary } from '../../services/api/types';
import { isInProgress } from '../../utils/itemStatus';
import { Chip } from '../ui/Chip';
import { formatRelativeDate } from '../ui/formatting';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { textColors } from '../ui/theme';
import { CATEGORY_STYLES } from './categories';
import { ItemCover } from './ItemCover';
import { ItemMetadata } from './ItemMetadata';
import { formatSource, formatTitle } from './itemText';

/** An item has no meaningful category until it is ready, so the badge shows its status instead. */
function getBadge(item: ItemSummary): { label: string; icon: IconName; color: string } {
  if (isInProgress(item)) return { label: 'Processing', icon: 'time', color: textColors.info };
  if (item.status === 'failed') {
    return { label: 'Failed', icon: 'alert-circle', color: textColors.danger };
  }
  const { label, icon, hue } = CATEGORY_STYLES[item.category];
  return { label, icon, color: hue.light };
}

/** Returns the accessible name of a card that shows `item`. */
export function describeItem(item: ItemSummary): string {
  const date = formatRelativeDate(item.created_at);
  return [formatTitle(item), getBadge(item).label, formatSource(item), date].join(', ');
}

interface ItemPreviewProps {
  item: ItemSummary;
  /** Replaces the plain title. */
  title?: ReactNode;
  /** A line below the source and date. */
  note?: string;
}

/** The content of an item's card: cover, title, source, date and badge. */
export function ItemPreview({ item, title = formatTitle(item), note }: ItemPreviewProps) {
  return (
    <View className="min-h-28 flex-row">
      <View className="w-[30%] max-w-32">
        <ItemCover item={item} />
        {item.kind === 'video' && item.status === 'ready' && (
          <View className="absolute bottom-2 left-2 h-6 w-6 items-center justify-center rounded-full bg-black/60 pl-0.5">
            <Icon name="play" size={12} color={textColors.primary} />
          </View>
        )}
      </View>
      <View className="flex-1 justify-between gap-2 p-3">
        <View className="gap-1">
          <Text variant="subheading" numberOfLines={2}>
            {title}
          </Text>
          <ItemMetadata item={item} detail={formatRelativeDate(item.created_at)} />
          {note && (
            <Text variant="caption" tone="accent" numberOfLines={1}>
              {note}
            </Text>
          )}
        </View>
        <View className="flex-row">
          <Chip {...getBadge(item)} />
        </View>
      </View>
    </View>
  );
}
