import { useEffect, useState } from 'react';

import { useDiscardDraft, useDraftShare } from '../../../hooks/useShares';
import type { DraftShare } from '../../../store/pendingShares';
import { Sheet } from '../../ui/Sheet';
import { AddLinkForm } from './AddLinkForm';
import { closeAddLinkSheet, resetAddLinkSheet, useAddLinkStore } from './addLinkStore';
import { DraftShareForm } from './DraftShareForm';

/** Shows each incoming share in turn, or else the Add link sheet when it is open. */
export function ShareSheetHost() {
  const nextDraft = useDraftShare();
  const discardDraft = useDiscardDraft();
  const isAddLinkOpen = useAddLinkStore((state) => state.isOpen);
  // A share stops being a draft when Save is tapped, but its sheet stays until the outcome is known.
  const [draft, setDraft] = useState<DraftShare | null>(null);
  if (!draft && nextDraft) setDraft(nextDraft);

  // Unmounting means signing out: the next account must not see this one's text.
  useEffect(() => resetAddLinkSheet, []);

  if (draft) {
    const closeDraft = () => {
      discardDraft(draft.localId);
      setDraft((current) => (current === draft ? null : current));
    };

    return (
      <Sheet key={draft.localId} title="Save to Tuckaway" closeLabel="Cancel" onClose={closeDraft}>
        <DraftShareForm draft={draft} onClose={closeDraft} />
      </Sheet>
    );
  }

  return isAddLinkOpen ? (
    <Sheet title="Add link" closeLabel="Cancel" onClose={closeAddLinkSheet}>
      <AddLinkForm />
    </Sheet>
  ) : null;
}
