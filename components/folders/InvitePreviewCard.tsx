import { useEffect } from 'react';
import { Keyboard, View } from 'react-native';

import { useJoinFolder } from '../../hooks/useInvites';
import type { InvitePreview } from '../../services/api/types';
import { getErrorMessage } from '../../utils/errorMessages';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { formatCount } from '../ui/formatting';
import { GeneratedCover } from '../ui/GeneratedCover';
import { playSuccessHaptic } from '../ui/haptics';
import { InlineError } from '../ui/InlineError';
import { Notice } from '../ui/Notice';
import { selectHue } from '../ui/selectHue';
import { Text } from '../ui/Text';
import { showToast } from '../ui/toasts';

interface InvitePreviewCardProps {
  code: string;
  preview: InvitePreview;
  onOpenFolder: (folderId: string) => void;
}

export function InvitePreviewCard({ code, preview, onOpenFolder }: InvitePreviewCardProps) {
  const joinFolder = useJoinFolder();

  // The code is complete, and the keyboard would cover the Join button.
  useEffect(() => Keyboard.dismiss(), []);

  function acceptInvite() {
    joinFolder.mutate(code, {
      onSuccess: (folder) => {
        playSuccessHaptic();
        showToast('success', 'You joined the folder');
        onOpenFolder(folder.id);
      },
    });
  }

  function renderAction() {
    const { folder_id: joinedFolderId } = preview;
    if (joinedFolderId) {
      return (
        <>
          <Notice tone="success" title="You’re already a member" />
          <Button label="Open folder" onPress={() => onOpenFolder(joinedFolderId)} />
        </>
      );
    }
    if (preview.is_full) {
      return (
        <Notice tone="warning" title="This folder is full" message="Ask its owner to make room." />
      );
    }
    return (
      <>
        <Text tone="secondary" className="text-center">
          You’ll see every save in it, and can add your own.
        </Text>
        {joinFolder.isError && <InlineError message={getErrorMessage(joinFolder.error)} />}
        <Button label="Join" isLoading={joinFolder.isPending} onPress={acceptInvite} />
      </>
    );
  }

  return (
    <Card>
      <View className="h-20">
        <GeneratedCover hue={selectHue(preview.owner_initials)} />
      </View>
      <View className="-mt-8 gap-4 px-4 pb-4">
        <View className="items-center gap-1">
          <Avatar initials={preview.owner_initials} size={64} />
          <Text role="heading" variant="title" className="max-w-full text-center">
            {preview.name}
          </Text>
          <Text variant="caption" tone="tertiary">
            Shared folder · {formatCount(preview.member_count, 'member')}
          </Text>
        </View>
        {renderAction()}
      </View>
    </Card>
  );
}
