import { useAddToFolder, useRemoveFromFolder, type FolderItemIds } from '../../hooks/useFolders';
import { playSelectionHaptic } from '../ui/haptics';
import { showErrorToast } from '../ui/toasts';

/** Adds an item to a folder or removes it, and reports a failure even after unmounting. */
export function useFolderItemToggle() {
  const addToFolder = useAddToFolder();
  const removeFromFolder = useRemoveFromFolder();

  function setIncluded(ids: FolderItemIds, isIncluded: boolean): void {
    playSelectionHaptic();
    (isIncluded ? addToFolder : removeFromFolder)
      .mutateAsync(ids)
      .catch((error) => showErrorToast('Couldn’t update the folder', error));
  }

  return { setIncluded, isPending: addToFolder.isPending || removeFromFolder.isPending };
}
