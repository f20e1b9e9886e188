import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemSummary } from '../../services/api/types';
import { isInProgress } from '../../utils/itemStatus';
import { GeneratedCover } from '../ui/GeneratedCover';
import { LoaderRing } from '../ui/LoaderRing';
import { CATEGORY_STYLES } from './categories';
import { SOURCE_STYLES } from './sources';

const FADE_DURATION_MS = 150;
const BACKDROP_BLUR_RADIUS = 30;

interface ItemCoverProps {
  item: ItemSummary;
  /** For a wide frame: shows a portrait thumbnail whole, on a blurred copy of itself. */
  isLarge?: boolean;
}

/** Fills its parent. The generated cover shows until the thumbnail loads, and if it never does. */
export function ItemCover({ item, isLarge = false }: ItemCoverProps) {
  const { hue, icon } =
    item.status === 'ready' ? CATEGORY_STYLES[item.category] : SOURCE_STYLES[item.source];
  const [isPortrait, setIsPortrait] = useState(false);
  const iconSize = isLarge ? 56 : 32;
  const isProcessing = isInProgress(item) && item.next_attempt_at === null;
  const imageProps = {
    accessibilityLabel: '',
    source: item.thumbnail_url,
    recyclingKey: item.id,
    style: StyleSheet.absoluteFill,
  };

  return (
    <View aria-hidden className="absolute inset-0">
      <GeneratedCover hue={hue} icon={isProcessing ? undefined : icon} iconSize={iconSize} />
      {item.thumbnail_url && isPortrait && (
        <Image {...imageProps} blurRadius={BACKDROP_BLUR_RADIUS} />
      )}
      {item.thumbnail_url && (
        <Image
          {...imageProps}
          contentFit={isPortrait ? 'contain' : 'cover'}
          onLoad={({ source }) => setIsPortrait(isLarge && source.height > source.width)}
          transition={FADE_DURATION_MS}
        />
      )}
      {isProcessing && (
        <View className="flex-1 items-center justify-center bg-background/60">
          <LoaderRing label="Processing" size={iconSize + 4} />
        </View>
      )}
    </View>
  );
}
