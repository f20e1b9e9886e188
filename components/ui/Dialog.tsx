import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { colors, radii } from './theme';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Set to false when a tap on the backdrop would discard typed text. */
  isDismissable?: boolean;
}

/** A dialog that is open for as long as it is mounted. */
export function Dialog({ title, onClose, children, isDismissable = true }: DialogProps) {
  return (
    <Overlay>
      <PaperDialog
        visible
        dismissable={isDismissable}
        dismissableBackButton
        onDismiss={onClose}
        style={styles.dialog}
      >
        <View role="dialog" aria-modal aria-label={title} style={styles.body}>
          <Text role="heading" variant="heading" numberOfLines={4}>
            {title}
          </Text>
          {children}
        </View>
      </PaperDialog>
    </Overlay>
  );
}

interface DialogActionsProps {
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
}

export function DialogActions({
  confirmLabel,
  onConfirm,
  onCancel,
  isDestructive = false,
  isLoading = false,
}: DialogActionsProps) {
  return (
    <View className="mt-2 flex-row flex-wrap gap-3">
      <Button label="Cancel" variant="secondary" onPress={onCancel} className="grow" />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
        className="grow"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxHeight: '90%',
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.highlight,
    backgroundColor: colors.surface,
  },
  body: { flexShrink: 1, gap: 12, paddingHorizontal: 20, paddingBottom: 20 },
});
