import { useDeleteAccount, useExportAccount } from '../../../hooks/useAccount';
import { useEntitlement } from '../../../hooks/useBilling';
import { useFolders } from '../../../hooks/useFolders';
import { useProfile, useSignOut } from '../../../hooks/useSession';
import type { Folder } from '../../../services/api/types';
import { isFolderOwner } from '../../../utils/permissions';
import { isShared } from '../../folders/folderText';
import { Card, Divider } from '../../ui/Card';
import { requestConfirmation } from '../../ui/ConfirmationHost';
import { OptionRow } from '../../ui/OptionRow';
import { showErrorToast, showToast } from '../../ui/toasts';
import { useRestoreAction } from '../plan/useRestoreAction';

function describeAccountDeletion(sharedFolders: Folder[], isSubscribed: boolean): string {
  const folderNames = sharedFolders.map((folder) => `“${folder.name}”`).join(', ');

  return [
    'All your saves, questions and folders will be deleted for good.',
    folderNames && `The people you share with will lose ${folderNames}, but keep their own saves.`,
    isSubscribed && 'This doesn’t end your subscription. Cancel it in your app store.',
  ]
    .filter(Boolean)
    .join('\n\n');
}

export function AccountActions() {
  const profile = useProfile();
  const { data: folders = [] } = useFolders();
  const { data: entitlement } = useEntitlement();
  const { restorePurchases, isRestoring } = useRestoreAction();
  const exportAccount = useExportAccount();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();

  function exportData() {
    exportAccount
      .mutateAsync()
      .catch((error) => showErrorToast('Couldn’t export your data', error));
  }

  function confirmAccountDeletion() {
    requestConfirmation({
      title: 'Delete your account?',
      message: describeAccountDeletion(
        folders.filter((folder) => isShared(folder) && isFolderOwner(folder, profile)),
        entitlement?.pro !== false,
      ),
      confirmLabel: 'Delete',
      onConfirm: () =>
        void deleteAccount.mutateAsync().then(
          () => showToast('success', 'Account deleted'),
          (error) => showErrorToast('Couldn’t delete your account', error),
        ),
    });
  }

  return (
    <Card className="px-4">
      <OptionRow
        label="Restore purchases"
        icon="refresh"
        isLoading={isRestoring}
        onPress={restorePurchases}
      />
      <Divider />
      <OptionRow
        label="Export my data"
        description="Saves, folders and questions in one file"
        icon="download-outline"
        isLoading={exportAccount.isPending}
        onPress={exportData}
      />
      <Divider />
      <OptionRow
        label="Sign out"
        icon="log-out-outline"
        isLoading={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
      <Divider />
      <OptionRow
        isDestructive
        label="Delete account"
        icon="trash-outline"
        isLoading={deleteAccount.isPending}
        onPress={confirmAccountDeletion}
      />
    </Card>
  );
}
