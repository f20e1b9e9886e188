import { useEffect } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { create } from 'zustand';

import { Dialog, DialogActions } from './Dialog';
import { Text } from './Text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

const useConfirmationStore = create<{ confirmation: Confirmation | null }>(() => ({
  confirmation: null,
}));

/** Asks the user to confirm a destructive action, and calls `onConfirm` if they do. */
export function requestConfirmation(confirmation: Confirmation): void {
  Keyboard.dismiss();
  useConfirmationStore.setState({ confirmation });
}

function closeConfirmation(): void {
  useConfirmationStore.setState({ confirmation: null });
}

export function ConfirmationHost() {
  const confirmation = useConfirmationStore((state) => state.confirmation);

  // The store outlives the tree, which the error boundary can remount.
  useEffect(() => closeConfirmation, []);

  if (!confirmation) return null;

  return (
    <Dialog title={confirmation.title} onClose={closeConfirmation}>
      <ScrollView bounces={false}>
        <Text tone="secondary">{confirmation.message}</Text>
      </ScrollView>
      <DialogActions
        isDestructive
        confirmLabel={confirmation.confirmLabel}
        onCancel={closeConfirmation}
        onConfirm={() => {
          closeConfirmation();
          confirmation.onConfirm();
        }}
      />
    </Dialog>
  );
}
