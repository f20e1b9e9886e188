import { memo, useEffect, useEffectEvent, useMemo } from 'react';
import { View } from 'react-native';

import { useFolder, useFolderItems } from '../../hooks/useFolders';
import { useLibrary } from '../../hooks/useItems';
import type { ItemSummary } from '../../services/api/types';
import { useFolderItemToggle } from '../folders/useFolderItemToggle';
import { describeItem, ItemPreview } from '../items/ItemPreview';
import type { StackScreenProps } from '../navigation/routes';
import { Button } from '../ui/Button';
import { PressableCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Header, HeaderButton } from '../ui/Header';
import { List } from '../ui/List';
import { LoaderRing } from '../ui/LoaderRing';
import { ResourceFallback } from '../ui/ResourceFallback';
import { Screen } from '../ui/Screen';
import { SelectionMark } from '../ui/SelectionMark';
import { StaleDataNotice } from '../ui/StaleDataNotice';
import { Text } from '../ui/Text';
import { openAddLinkSheet } from './share/addLinkStore';

/** Lists the user's library. Each tap adds an item to the folder, or removes it, at once. */
export function AddSavesScreen({ navigation, route }: StackScreenProps<'AddSaves'>) {
  const { folderId } = route.params;
  const folder = useFolder(folderId);
  const library = useLibrary();
  const folderItems = useFolderItems(folderId);
  const includedIds = useMemo(
    () => new Set(folderItems.data?.map((item) => item.id)),
    [folderItems.data],
  );

  // Any page of the folder may hold an item that is on screen, so all of them are loaded.
  const loadNextFolderPage = useEffectEvent(() => folderItems.loadMore());
  useEffect(() => loadNextFolderPage(), [includedIds]);

  return (
    <Screen>
      <Header
        title="Add saves"
        onBack={navigation.goBack}
        actions={<HeaderButton label="Done" onPress={navigation.goBack} />}
      />
      <List
        source={library}
        data={library.data}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          // The key keeps a recycled row from showing another item's pending request.
          <SelectableItemCard
            key={item.id}
            folderId={folderId}
            item={item}
            isIncluded={includedIds.has(item.id)}
          />
        )}
        header={
          <>
            <StaleDataNotice resource={library} />
            {folder.data && library.data?.length ? (
              <Text tone="secondary" className="px-1">
                Tap a save to add it to “{folder.data.name}”.
              </Text>
            ) : null}
          </>
        }
        ListEmptyComponent={
          library.status === 'ready' ? (
            <EmptyState
              icon="albums-outline"
              title="Your library is empty"
              message="Save a link first, then add it here."
            >
              <Button label="Add a link" icon="link" onPress={openAddLinkSheet} />
            </EmptyState>
          ) : (
            <ResourceFallback resource={library} name="your library" />
          )
        }
      />
    </Screen>
  );
}

interface SelectableItemCardProps {
  folderId: string;
  item: ItemSummary;
  isIncluded: boolean;
}

const SelectableItemCard = memo(function SelectableItemCard({
  folderId,
  item,
  isIncluded,
}: SelectableItemCardProps) {
  const { setIncluded, isPending } = useFolderItemToggle();

  return (
    <PressableCard
      role="checkbox"
      aria-label={describeItem(item)}
      aria-checked={isIncluded}
      disabled={isPending}
      onPress={() => setIncluded({ folderId, itemId: item.id }, !isIncluded)}
    >
      <ItemPreview item={item} />
      <View className="absolute bottom-2.5 right-3">
        {isPending ? (
          <LoaderRing label="Working" size={26} />
        ) : (
          <SelectionMark isSelected={isIncluded} />
        )}
      </View>
    </PressableCard>
  );
});
