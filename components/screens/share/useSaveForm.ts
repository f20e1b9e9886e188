import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useSaveLink, type SaveLinkInput } from '../../../hooks/useShares';
import { validateUrl } from '../../../utils/validation';
import { useAnnounceSave } from '../../items/useAnnounceSave';
import { playWarningHaptic } from '../../ui/haptics';
import { showErrorToast, showToast } from '../../ui/toasts';

/** The state that the two share forms have in common. `onDone` closes the sheet. */
export function useSaveForm(onDone: () => void) {
  const [folderId, setFolderId] = useState<string>();
  const saveMutation = useSaveLink();
  const announceSave = useAnnounceSave();

  async function saveLink(link: Omit<SaveLinkInput, 'folderId'>): Promise<void> {
    Keyboard.dismiss();
    const validationError = validateUrl(link.url);
    if (validationError) return showToast('danger', 'Couldn’t save the link', validationError);

    // A toast, not an inline error: the user can close the sheet before the request ends.
    try {
      const outcome = await saveMutation.mutateAsync({ ...link, folderId });
      if (outcome.type === 'limitReached') return playWarningHaptic();
      onDone();
      announceSave(outcome);
    } catch (error) {
      showErrorToast('Couldn’t save the link', error);
    }
  }

  return {
    folderId,
    setFolderId,
    saveLink,
    isSaving: saveMutation.isPending,
    isLimitReached: saveMutation.data?.type === 'limitReached',
  };
}
