import { useState } from 'react';

import { useIsOnline } from '../../hooks/useConnectivity';
import { useInvitePreview } from '../../hooks/useInvites';
import { getErrorMessage } from '../../utils/errorMessages';
import { parseInviteCode } from '../../utils/inviteCode';
import { InvitePreviewCard } from '../folders/InvitePreviewCard';
import type { StackScreenProps } from '../navigation/routes';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { LoadErrorNotice } from '../ui/LoadErrorNotice';
import { OfflineNotice } from '../ui/OfflineNotice';
import { PasteButton } from '../ui/PasteButton';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { TextCardSkeleton } from '../ui/Skeleton';
import { TextField } from '../ui/TextField';

const MALFORMED_CODE_MESSAGE = 'An invite code has 8 letters and numbers';

export function JoinFolderScreen({ navigation, route }: StackScreenProps<'JoinFolder'>) {
  const linkedCode = route.params?.code ?? '';

  return (
    <Screen>
      <Header title="Join folder" onBack={navigation.goBack} />
      <ScrollContent>
        <JoinForm
          key={linkedCode}
          initialCode={linkedCode}
          onOpenFolder={(folderId) => navigation.replace('FolderDetail', { folderId })}
        />
      </ScrollContent>
    </Screen>
  );
}

interface JoinFormProps {
  initialCode: string;
  onOpenFolder: (folderId: string) => void;
}

function JoinForm({ initialCode, onOpenFolder }: JoinFormProps) {
  const isOnline = useIsOnline();
  const [text, setText] = useState(initialCode);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const code = parseInviteCode(text);
  const preview = useInvitePreview(isOnline ? code : null);

  function changeText(newText: string) {
    setText(newText);
    setIsSubmitted(false);
  }

  function pasteText(pastedText: string) {
    setText(parseInviteCode(pastedText) ?? pastedText);
    setIsSubmitted(true);
  }

  function getFieldError() {
    if (!code) return isSubmitted ? MALFORMED_CODE_MESSAGE : null;
    return preview.status === 'notFound' ? getErrorMessage(preview.error) : null;
  }

  function renderResult() {
    if (!isOnline) {
      return <OfflineNotice title="No connection" message="Go online to join a folder." />;
    }
    if (!code || preview.status === 'notFound') {
      return (
        <EmptyState
          icon="people-outline"
          title="Save things together"
          message="Enter the code from your invite, or paste the whole link. You’ll see the folder before you join."
        />
      );
    }
    if (preview.status === 'loading') return <TextCardSkeleton paragraphCount={2} />;
    if (preview.status === 'ready') {
      return <InvitePreviewCard code={code} preview={preview.data} onOpenFolder={onOpenFolder} />;
    }
    return <LoadErrorNotice resource={preview} title="Couldn’t check the code" />;
  }

  return (
    <>
      <TextField
        label="Invite code"
        placeholder="8 letters and numbers"
        value={text}
        error={getFieldError()}
        onChangeText={changeText}
        onSubmitEditing={() => setIsSubmitted(true)}
        autoFocus={!initialCode}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        accessory={<PasteButton onPaste={pasteText} />}
      />
      {renderResult()}
    </>
  );
}
