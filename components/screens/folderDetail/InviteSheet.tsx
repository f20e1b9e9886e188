import { View } from 'react-native';

import { useRegenerateInvite } from '../../../hooks/useInvites';
import type { Folder } from '../../../services/api/types';
import { shareInvite } from '../../../services/invites';
import { Button } from '../../ui/Button';
import { requestConfirmation } from '../../ui/ConfirmationHost';
import { copyText } from '../../ui/copyText';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { showErrorToast, showToast } from '../../ui/toasts';

interface InviteSheetProps {
  folder: Folder;
  onClose: () => void;
}

export function InviteSheet({ folder, onClose }: InviteSheetProps) {
  const regenerateInvite = useRegenerateInvite(folder.id);
  const { invite_code: code, invite_url: url } = folder;
  if (!code || !url) return null;

  function openShareSheet() {
    shareInvite(folder).catch(() =>
      showToast('danger', 'Couldn’t share the invite', 'Copy the link and send it instead.'),
    );
  }

  function confirmNewCode() {
    requestConfirmation({
      title: 'Replace the invite code?',
      message: 'The old code and link stop working. Current members stay.',
      confirmLabel: 'Replace',
      onConfirm: () =>
        void regenerateInvite
          .mutateAsync()
          .catch((error) => showErrorToast('Couldn’t replace the code', error)),
    });
  }

  return (
    <Sheet title={`Invite to “${folder.name}”`} onClose={onClose}>
      <Text tone="secondary">
        Anyone with the link or code can join, see every save in this folder and add their own.
      </Text>
      <View className="items-center gap-1 rounded-card border border-dashed border-primary/50 bg-background/70 px-2 py-4">
        <Text variant="caption" tone="tertiary">
          Invite code
        </Text>
        <Text selectable variant="code" numberOfLines={1} adjustsFontSizeToFit>
          {code}
        </Text>
      </View>
      <View className="gap-2">
        <Button label="Share invite" icon="share-outline" onPress={openShareSheet} />
        <View className="flex-row flex-wrap gap-2">
          <Button
            isCompact
            label="Copy link"
            icon="copy-outline"
            variant="secondary"
            onPress={() => void copyText(url, 'Invite link')}
            className="grow"
          />
          <Button
            isCompact
            label="New code"
            icon="refresh"
            variant="secondary"
            isLoading={regenerateInvite.isPending}
            onPress={confirmNewCode}
            className="grow"
          />
        </View>
      </View>
    </Sheet>
  );
}
