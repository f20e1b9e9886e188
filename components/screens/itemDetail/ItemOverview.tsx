import { useState } from 'react';
import { View } from 'react-native';

import type { Item } from '../../../services/api/types';
import { openOriginal } from '../../../services/openOriginal';
import { FolderPickerSheet } from '../../folders/FolderPickerSheet';
import { ItemCover } from '../../items/ItemCover';
import { ItemMetadata } from '../../items/ItemMetadata';
import { ItemTitle } from '../../items/ItemTitle';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { formatDate } from '../../ui/formatting';
import { showToast } from '../../ui/toasts';

interface ItemOverviewProps {
  item: Item;
  isEditable: boolean;
}

export function ItemOverview({ item, isEditable }: ItemOverviewProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openLink() {
    openOriginal(item).catch(() =>
      showToast('danger', 'Couldn’t open the link', 'No app on this phone can open it.'),
    );
  }

  return (
    <>
      <Card className={item.thumbnail_url ? 'aspect-video' : 'h-36'}>
        <ItemCover isLarge item={item} />
      </Card>
      <View className="gap-1.5">
        <ItemTitle item={item} />
        <ItemMetadata item={item} detail={`Saved ${formatDate(item.created_at)}`} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          isCompact
          label="Open original"
          icon="open-outline"
          onPress={openLink}
          className="grow"
        />
        {isEditable && (
          <Button
            isCompact
            label="Add to folder"
            icon="folder-outline"
            variant="secondary"
            onPress={() => setIsPickerOpen(true)}
            className="grow"
          />
        )}
      </View>
      {isPickerOpen && <FolderPickerSheet item={item} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
