import { useState } from 'react';

import type { DraftShare } from '../../../store/pendingShares';
import { FolderChoice } from '../../folders/FolderChoice';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LinkChoice } from './LinkChoice';
import { LinkPreview } from './LinkPreview';
import { SaveLimitMessage } from './SaveLimitMessage';
import { useSaveForm } from './useSaveForm';

interface DraftShareFormProps {
  draft: DraftShare;
  onClose: () => void;
}

export function DraftShareForm({ draft, onClose }: DraftShareFormProps) {
  const { localId, urls, title, caption } = draft;
  const [url, setUrl] = useState(urls[0]);
  const form = useSaveForm(onClose);

  if (!url) {
    return (
      <EmptyState
        icon="unlink-outline"
        title="Only links can be saved"
        message="Go back to the post or page and share its link instead."
      >
        <Button label="Got it" variant="secondary" onPress={onClose} />
      </EmptyState>
    );
  }

  if (form.isLimitReached) {
    return (
      <>
        <LinkPreview url={url} title={title} />
        <SaveLimitMessage onClose={onClose} />
      </>
    );
  }

  return (
    <>
      {urls.length > 1 ? (
        <LinkChoice urls={urls} value={url} onChange={setUrl} />
      ) : (
        <LinkPreview url={url} title={title} caption={caption} />
      )}
      <FolderChoice value={form.folderId} onChange={form.setFolderId} />
      <Button
        label="Save"
        icon="bookmark"
        isLoading={form.isSaving}
        onPress={() => void form.saveLink({ url, title, caption, draftId: localId })}
      />
    </>
  );
}
