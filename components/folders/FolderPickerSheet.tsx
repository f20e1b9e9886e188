import { useState } from 'react';
import { View } from 'react-native';

import { useFolders } from '../../hooks/useFolders';
import type { Folder, Item } from '../../services/api/types';
import { Button } from '../ui/Button';
import { IconCircle } from '../ui/IconCircle';
import { OptionRow } from '../ui/OptionRow';
import { ResourceFallback } from '../ui/ResourceFallback';
import { selectHue } from '../ui/selectHue';
import { Sheet } from '../ui/Sheet';
import { TextCardSkeleton } from '../ui/Skeleton';
import { formatFolderSummary, isShared } from './folderText';
import { NewFolderDialog } from './NewFolderDialog';
import { useFolderItemToggle } from './useFolderItemToggle';

interface FolderPickerSheetProps {
  item: Item;
  onClose: () => void;
}

/** Lists the user's folders. Each tap adds `item` to one, or removes it, at once. */
export function FolderPickerSheet({ item, onClose }: FolderPickerSheetProps) {
  const folders = useFolders();
  const { setIncluded } = useFolderItemToggle();
  const [isCreating, setIsCreating] = useState(false);

  return (
    <>
      <Sheet title="Add to folder" onClose={onClose}>
        <View>
          <OptionRow label="New folder" icon="add" onPress={() => setIsCreating(true)} />
          {folders.data?.map((folder) => (
            <FolderOption key={folder.id} folder={folder} item={item} />
          ))}
          <ResourceFallback
            resource={folders}
            isSection
            name="your folders"
            skeleton={<TextCardSkeleton />}
          />
        </View>
        <Button label="Done" onPress={onClose} />
      </Sheet>
      {isCreating && (
        <NewFolderDialog
          onCreated={(folder) => setIncluded({ folderId: folder.id, itemId: item.id }, true)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}

interface FolderOptionProps {
  folder: Folder;
  item: Item;
}

function FolderOption({ folder, item }: FolderOptionProps) {
  const { setIncluded, isPending } = useFolderItemToggle();
  const isIncluded = item.folders.some(({ id }) => id === folder.id);

  return (
    <OptionRow
      role="checkbox"
      label={folder.name}
      description={formatFolderSummary(folder)}
      leading={
        <IconCircle
          icon={isShared(folder) ? 'people' : 'folder'}
          color={selectHue(folder.id).light}
        />
      }
      isSelected={isIncluded}
      isLoading={isPending}
      onPress={() => setIncluded({ folderId: folder.id, itemId: item.id }, !isIncluded)}
    />
  );
}
