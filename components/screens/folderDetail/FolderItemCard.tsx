import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { useProfile } from '../../../hooks/useSession';
import type { Folder, FolderItem } from '../../../services/api/types';
import { canRemoveFromFolder } from '../../../utils/permissions';
import { isShared } from '../../folders/folderText';
import { useFolderItemToggle } from '../../folders/useFolderItemToggle';
import { describeItem, ItemPreview } from '../../items/ItemPreview';
import { useOpenItem } from '../../items/useOpenItem';
import { Card } from '../../ui/Card';
import { requestConfirmation } from '../../ui/ConfirmationHost';
import { IconButton } from '../../ui/IconButton';
import { textColors } from '../../ui/theme';

interface FolderItemCardProps {
  folder: Folder;
  item: FolderItem;
}

export const FolderItemCard = memo(function FolderItemCard({ folder, item }: FolderItemCardProps) {
  const profile = useProfile();
  const openItem = useOpenItem();
  const { setIncluded } = useFolderItemToggle();
  const isOwnItem = item.added_by === profile?.id;
  const contributorName = isOwnItem
    ? 'you'
    : folder.members.find((member) => member.user_id === item.added_by)?.display_name;
  const attribution =
    isShared(folder) && contributorName ? `Added by ${contributorName}` : undefined;

  function confirmRemoval() {
    requestConfirmation({
      title: 'Remove from this folder?',
      message: isOwnItem
        ? 'It stays in your library.'
        : 'It stays in the library of the person who saved it.',
      confirmLabel: 'Remove',
      onConfirm: () => setIncluded({ folderId: folder.id, itemId: item.id }, false),
    });
  }

  return (
    <Card>
      <Pressable
        role="button"
        aria-label={describeItem(item)}
        accessibilityHint={attribution}
        onPress={() => openItem(item.id)}
        className="active:opacity-70"
      >
        <ItemPreview item={item} note={attribution} />
      </Pressable>
      {canRemoveFromFolder(folder, item, profile) && (
        <View className="absolute bottom-0.5 right-0.5">
          <IconButton
            icon="remove-circle-outline"
            label={`Remove ${item.title} from folder`}
            color={textColors.tertiary}
            onPress={confirmRemoval}
          />
        </View>
      )}
    </Card>
  );
});
