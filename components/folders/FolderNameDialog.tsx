import { useState } from 'react';

import { getErrorMessage } from '../../utils/errorMessages';
import { validateFolderName } from '../../utils/validation';
import { Dialog, DialogActions } from '../ui/Dialog';
import { TextField } from '../ui/TextField';

interface FolderNameFormProps {
  confirmLabel: string;
  initialName?: string;
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

interface FolderNameDialogProps extends FolderNameFormProps {
  title: string;
}

export function FolderNameDialog({ title, ...formProps }: FolderNameDialogProps) {
  return (
    <Dialog title={title} isDismissable={false} onClose={formProps.onClose}>
      <FolderNameForm {...formProps} />
    </Dialog>
  );
}

function FolderNameForm({
  confirmLabel,
  initialName = '',
  onSubmit,
  onClose,
}: FolderNameFormProps) {
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  function submitName() {
    const validationError = validateFolderName(name);
    setError(validationError);
    if (validationError || isSubmitting) return;

    setIsSubmitting(true);
    onSubmit(name).then(onClose, (submitError) => {
      setError(getErrorMessage(submitError));
      setIsSubmitting(false);
    });
  }

  return (
    <>
      <TextField
        autoFocus
        label="Folder name"
        placeholder="Weeknight dinners"
        value={name}
        error={error}
        onChangeText={(text) => {
          setName(text);
          setError(null);
        }}
        onSubmitEditing={submitName}
        enterKeyHint="done"
      />
      <DialogActions
        confirmLabel={confirmLabel}
        isLoading={isSubmitting}
        onConfirm={submitName}
        onCancel={onClose}
      />
    </>
  );
}
