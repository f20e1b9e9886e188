import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useDiscardShare, useResendShare, type PendingShareState } from '../../hooks/useShares';
import { formatUrl } from '../../utils/links';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { requestConfirmation } from '../ui/ConfirmationHost';
import { IconButton } from '../ui/IconButton';
import { IconCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';
import { textColors } from '../ui/theme';
import { showErrorToast } from '../ui/toasts';
import { useAnnounceSave } from './useAnnounceSave';

const STATUS_STYLES = {
  queued: { label: 'Waiting for connection', icon: 'cloud-offline', tone: 'info' },
  sending: { label: 'Sending…', icon: 'cloud-upload', tone: 'info' },
  quota_exceeded: { label: 'Weekly save limit reached', icon: 'hourglass', tone: 'warning' },
  rejected: { label: 'This link can’t be saved', icon: 'alert-circle', tone: 'danger' },
} as const;

interface PendingShareCardProps {
  share: PendingShareState;
}

export function PendingShareCard({ share }: PendingShareCardProps) {
  const navigation = useNavigation();
  const discardShare = useDiscardShare();
  const resendShare = useResendShare();
  const announceSave = useAnnounceSave();
  const { label, icon, tone } = STATUS_STYLES[share.isSending ? 'sending' : share.status];
  const title = share.title ?? formatUrl(share.url);

  function confirmDiscard() {
    requestConfirmation({
      title: 'Discard this link?',
      message: 'It hasn’t been saved to your library yet.',
      confirmLabel: 'Discard',
      onConfirm: () => discardShare(share.localId),
    });
  }

  function resendLink() {
    resendShare
      .mutateAsync(share.localId)
      .then(announceSave, (error) => showErrorToast('Couldn’t save the link', error));
  }

  return (
    <Card>
      <View className="flex-row items-center gap-3 py-3 pl-3 pr-1">
        <IconCircle icon={icon} color={textColors[tone]} />
        <View className="flex-1 gap-0.5">
          <Text variant="subheading" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" tone={tone}>
            {label}
          </Text>
        </View>
        <IconButton icon="close" size={20} label={`Discard ${title}`} onPress={confirmDiscard} />
      </View>
      {share.status === 'quota_exceeded' && (
        <View className="flex-row gap-2 px-3 pb-3">
          <Button
            isCompact
            label="Send again"
            variant="secondary"
            isLoading={share.isSending}
            onPress={resendLink}
            className="flex-1"
          />
          <Button
            isCompact
            label="Upgrade"
            onPress={() => navigation.navigate('Plan')}
            className="flex-1"
          />
        </View>
      )}
    </Card>
  );
}
