import { useEffect, useState } from 'react';

import { parseSharedText } from '../../../utils/links';
import { FolderChoice } from '../../folders/FolderChoice';
import { Button } from '../../ui/Button';
import { PasteButton } from '../../ui/PasteButton';
import { TextField } from '../../ui/TextField';
import { finishAddLink, resetAddLinkSheet, setAddLinkText, useAddLinkStore } from './addLinkStore';
import { LinkChoice } from './LinkChoice';
import { LinkPreview } from './LinkPreview';
import { SaveLimitMessage } from './SaveLimitMessage';
import { useSaveForm } from './useSaveForm';

export function AddLinkForm() {
  const text = useAddLinkStore((state) => state.text);
  const [chosenUrl, setChosenUrl] = useState<string>();
  const [error, setError] = useState<string>();
  const form = useSaveForm(() => finishAddLink(text));
  const { urls, caption } = parseSharedText(text);
  const url = urls.find((candidate) => candidate === chosenUrl) ?? urls[0];

  // Past the limit the link is a pending share, so the field need not keep it once closed.
  useEffect(() => (form.isLimitReached ? resetAddLinkSheet : undefined), [form.isLimitReached]);

  function changeText(newText: string) {
    setAddLinkText(newText);
    setError(undefined);
  }

  function submitLink() {
    if (url) void form.saveLink({ url, caption });
    else setError(text.trim() ? 'Only links can be saved' : 'Paste or type a link first');
  }

  if (url && form.isLimitReached) {
    return (
      <>
        <LinkPreview url={url} />
        <SaveLimitMessage onClose={resetAddLinkSheet} />
      </>
    );
  }

  return (
    <>
      <TextField
        label="Link"
        placeholder="Any post or page"
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={submitLink}
        editable={!form.isSaving}
        inputMode="url"
        enterKeyHint="done"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        accessory={<PasteButton onPaste={changeText} />}
      />
      {url && urls.length > 1 && <LinkChoice urls={urls} value={url} onChange={setChosenUrl} />}
      <FolderChoice value={form.folderId} onChange={form.setFolderId} />
      <Button label="Save" icon="bookmark" isLoading={form.isSaving} onPress={submitLink} />
    </>
  );
}
