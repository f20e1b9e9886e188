import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { Folder } from '../../services/api/types';
import { CATEGORY_STYLES } from '../items/categories';
import { GeneratedCover } from '../ui/GeneratedCover';
import { selectHue } from '../ui/selectHue';

const MAX_SMALL_TILE_COUNT = 2;

interface FolderCollageProps {
  folder: Folder;
}

/** The newest cover, large, beside up to two earlier ones. */
export function FolderCollage({ folder }: FolderCollageProps) {
  const [newestCover, ...earlierCovers] = folder.cover_items;

  return (
    <View aria-hidden className="aspect-[4/3] flex-row gap-0.5">
      {newestCover ? (
        <Tile cover={newestCover} flex={2} />
      ) : (
        <GeneratedCover hue={selectHue(folder.id)} icon="folder-open-outline" iconSize={36} />
      )}
      {earlierCovers.length > 0 && (
        <View className="flex-1 gap-0.5">
          {earlierCovers.slice(0, MAX_SMALL_TILE_COUNT).map((cover) => (
            <Tile key={cover.id} cover={cover} flex={1} />
          ))}
        </View>
      )}
    </View>
  );
}

interface TileProps {
  cover: Folder['cover_items'][number];
  flex: number;
}

function Tile({ cover, flex }: TileProps) {
  const { hue, icon } = CATEGORY_STYLES[cover.category];

  return (
    <View style={{ flex }}>
      <GeneratedCover hue={hue} icon={icon} iconSize={12 + 8 * flex} />
      {cover.thumbnail_url && (
        <Image
          accessibilityLabel=""
          source={cover.thumbnail_url}
          recyclingKey={cover.id}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
