import { useDeleteItem, useItem } from '../../../hooks/useItems';
import { useProfile } from '../../../hooks/useSession';
import { canEditItem } from '../../../utils/permissions';
import { DeletedItemState } from '../../items/DeletedItemState';
import { formatItemType } from '../../items/itemText';
import type { StackScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { requestConfirmation } from '../../ui/ConfirmationHost';
import { playWarningHaptic } from '../../ui/haptics';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { ResourceFallback } from '../../ui/ResourceFallback';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Skeleton, SkeletonLine } from '../../ui/Skeleton';
import { showErrorToast, showToast } from '../../ui/toasts';
import { CategoryAndFolders } from './CategoryAndFolders';
import { ItemOverview } from './ItemOverview';
import { ItemTextSections } from './ItemTextSections';
import { ProcessingStatus } from './ProcessingStatus';
import { ReprocessButton } from './ReprocessButton';
import { SummaryCard } from './SummaryCard';

export function ItemDetailScreen({ navigation, route }: StackScreenProps<'ItemDetail'>) {
  const { itemId } = route.params;
  const resource = useItem(itemId);
  const deleteItem = useDeleteItem(itemId);
  const profile = useProfile();
  const item = resource.status === 'ready' ? resource.data : undefined;
  const isEditable = item !== undefined && canEditItem(item, profile);

  async function deleteAndGoBack() {
    try {
      await deleteItem.mutateAsync();
      playWarningHaptic();
      showToast('success', 'Save deleted');
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      showErrorToast('Couldn’t delete the save', error);
    }
  }

  function confirmDeletion() {
    requestConfirmation({
      title: 'Delete this save?',
      message: 'It will be removed from your library and from every folder. This can’t be undone.',
      confirmLabel: 'Delete',
      onConfirm: () => void deleteAndGoBack(),
    });
  }

  return (
    <Screen>
      <Header
        title={item ? formatItemType(item) : 'Saved link'}
        onBack={navigation.goBack}
        actions={
          isEditable && (
            <IconButton
              icon="trash-outline"
              label="Delete"
              isLoading={deleteItem.isPending}
              onPress={confirmDeletion}
            />
          )
        }
      />
      <ScrollContent key={itemId}>
        {item && (
          <>
            <ItemOverview item={item} isEditable={isEditable} />
            <ProcessingStatus item={item} isEditable={isEditable} />
            {item.summary ? <SummaryCard summary={item.summary} /> : null}
            <CategoryAndFolders item={item} isEditable={isEditable} />
            <ItemTextSections item={item} resource={resource} />
            {isEditable && item.status === 'ready' && (
              <ReprocessButton itemId={itemId} label="Process again" variant="text" />
            )}
          </>
        )}
        <ResourceFallback
          resource={resource}
          name="this save"
          skeleton={<ItemSkeleton />}
          notFoundState={<DeletedItemState onBack={navigation.goBack} />}
        />
      </ScrollContent>
    </Screen>
  );
}

function ItemSkeleton() {
  return (
    <Skeleton>
      <Card className="aspect-video" />
      <SkeletonLine className="mt-2 w-11/12" />
      <SkeletonLine className="mb-2 w-1/2" />
      <Card className="h-40" />
    </Skeleton>
  );
}
