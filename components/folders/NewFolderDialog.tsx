import { useCreateFolder } from '../../hooks/useFolders';
import type { Folder } from '../../services/api/types';
import { FolderNameDialog } from './FolderNameDialog';

interface NewFolderDialogProps {
  onCreated: (folder: Folder) => void;
  onClose: () => void;
}

export function NewFolderDialog({ onCreated, onClose }: NewFolderDialogProps) {
  const createFolder = useCreateFolder();

  return (
    <FolderNameDialog
      title="New folder"
      confirmLabel="Create"
      onSubmit={(name) => createFolder.mutateAsync(name, { onSuccess: onCreated })}
      onClose={onClose}
    />
  );
}
