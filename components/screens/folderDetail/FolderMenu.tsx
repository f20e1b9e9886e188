import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { useDeleteFolder, useLeaveFolder, useRenameFolder } from '../../../hooks/useFolders';
import type { Folder } from '../../../services/api/types';
import { FolderNameDialog } from '../../folders/FolderNameDialog';
import { requestConfirmation } from '../../ui/ConfirmationHost';
import { playWarningHaptic } from '../../ui/haptics';
import { IconButton } from '../../ui/IconButton';
import { OptionRow } from '../../ui/OptionRow';
import { Sheet } from '../../ui/Sheet';
import { showErrorToast, showToast } from '../../ui/toasts';

const EXIT_ACTIONS = {
  owner: {
    verb: 'Delete',
    icon: 'trash-outline',
    consequence: 'Only the folder is deleted. Each save stays in the library of whoever saved it.',
    successMessage: 'Folder deleted',
  },
  member: {
    verb: 'Leave',
    icon: 'exit-outline',
    consequence: 'The saves you added leave the folder with you and stay in your library.',
    successMessage: 'You left the folder',
  },
} as const;

interface FolderMenuProps {
  folder: Folder;
  isOwner: boolean;
}

export function FolderMenu({ folder, isOwner }: FolderMenuProps) {
  const navigation = useNavigation();
  const [openOverlay, setOpenOverlay] = useState<'menu' | 'rename' | null>(null);
  const closeOverlay = () => setOpenOverlay(null);
  const renameFolder = useRenameFolder(folder.id);
  const deleteFolder = useDeleteFolder(folder.id);
  const leaveFolder = useLeaveFolder(folder.id);
  const exitFolder = isOwner ? deleteFolder : leaveFolder;
  const { verb, icon, consequence, successMessage } = EXIT_ACTIONS[isOwner ? 'owner' : 'member'];

  async function exitAndGoBack() {
    try {
      await exitFolder.mutateAsync();
      playWarningHaptic();
      showToast('success', successMessage);
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      showErrorToast(`Couldn’t ${verb.toLowerCase()} the folder`, error);
    }
  }

  function confirmExit() {
    closeOverlay();
    requestConfirmation({
      title: `${verb} “${folder.name}”?`,
      message: consequence,
      confirmLabel: verb,
      onConfirm: () => void exitAndGoBack(),
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Folder options"
        isLoading={exitFolder.isPending}
        onPress={() => setOpenOverlay('menu')}
      />
      {openOverlay === 'menu' && (
        <Sheet title={folder.name} onClose={closeOverlay}>
          <View>
            {isOwner && (
              <OptionRow label="Rename" icon="pencil" onPress={() => setOpenOverlay('rename')} />
            )}
            <OptionRow isDestructive label={`${verb} folder`} icon={icon} onPress={confirmExit} />
          </View>
        </Sheet>
      )}
      {openOverlay === 'rename' && (
        <FolderNameDialog
          title="Rename folder"
          confirmLabel="Rename"
          initialName={folder.name}
          onSubmit={renameFolder.mutateAsync}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
