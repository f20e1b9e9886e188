import { View } from 'react-native';

import type { ItemSummary } from '../../services/api/types';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { textColors } from '../ui/theme';
import { formatSource } from './itemText';
import { SOURCE_STYLES } from './sources';

interface ItemMetadataProps {
  item: ItemSummary;
  detail: string;
}

/** The source and `detail` on one line. A long source is truncated; `detail` never is. */
export function ItemMetadata({ item, detail }: ItemMetadataProps) {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={SOURCE_STYLES[item.source].icon} size={13} color={textColors.tertiary} />
      <Text variant="caption" tone="tertiary" numberOfLines={1} className="shrink">
        {formatSource(item)}
      </Text>
      <Text variant="caption" tone="tertiary" className="shrink-0">
        · {detail}
      </Text>
    </View>
  );
}
