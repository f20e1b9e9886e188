import { View } from 'react-native';

import { useRemoveMember } from '../../../hooks/useFolders';
import { useProfile } from '../../../hooks/useSession';
import type { Folder, FolderMember } from '../../../services/api/types';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { requestConfirmation } from '../../ui/ConfirmationHost';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { showErrorToast } from '../../ui/toasts';

interface MembersSheetProps {
  folder: Folder;
  isOwner: boolean;
  onClose: () => void;
}

export function MembersSheet({ folder, isOwner, onClose }: MembersSheetProps) {
  const profile = useProfile();
  const removeMember = useRemoveMember(folder.id);

  function confirmRemoval(member: FolderMember) {
    requestConfirmation({
      title: `Remove ${member.display_name}?`,
      message: 'The saves they added leave the folder with them, and the invite code is replaced.',
      confirmLabel: 'Remove',
      onConfirm: () =>
        void removeMember
          .mutateAsync(member.user_id)
          .catch((error) => showErrorToast('Couldn’t remove the member', error)),
    });
  }

  return (
    <Sheet title="Members" onClose={onClose}>
      <View role="list">
        {folder.members.map((member) => (
          <View
            key={member.user_id}
            role="listitem"
            className="min-h-14 flex-row items-center gap-3 py-1"
          >
            <Avatar initials={member.initials} size={44} />
            <Text variant="subheading" numberOfLines={2} className="flex-1">
              {member.user_id === profile?.id
                ? `${member.display_name} (you)`
                : member.display_name}
            </Text>
            {member.role === 'owner' && <Chip label="Owner" />}
            {isOwner && member.role !== 'owner' && (
              <Button
                isCompact
                label="Remove"
                variant="secondary"
                accessibilityLabel={`Remove ${member.display_name}`}
                isLoading={removeMember.isPending && removeMember.variables === member.user_id}
                onPress={() => confirmRemoval(member)}
              />
            )}
          </View>
        ))}
      </View>
    </Sheet>
  );
}
