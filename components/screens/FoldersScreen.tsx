import type { ListRenderItem } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { useFolders } from '../../hooks/useFolders';
import type { Folder } from '../../services/api/types';
import { FolderCard } from '../folders/FolderCard';
import { NewFolderDialog } from '../folders/NewFolderDialog';
import type { TabScreenProps } from '../navigation/routes';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Header, HeaderButton } from '../ui/Header';
import { List } from '../ui/List';
import { OptionRow } from '../ui/OptionRow';
import { ResourceFallback } from '../ui/ResourceFallback';
import { Screen } from '../ui/Screen';
import { Skeleton, SkeletonLine } from '../ui/Skeleton';
import { StaleDataNotice } from '../ui/StaleDataNotice';

const renderFolder: ListRenderItem<Folder> = ({ item: folder, index }) => (
  <View className={index % 2 === 0 ? 'grow flex-row pb-3 pr-1.5' : 'grow flex-row pb-3 pl-1.5'}>
    <FolderCard folder={folder} />
  </View>
);

export function FoldersScreen({ navigation }: TabScreenProps<'Folders'>) {
  const folders = useFolders();
  const [isCreating, setIsCreating] = useState(false);
  const openNewFolderDialog = () => setIsCreating(true);

  return (
    <Screen>
      <Header
        title="Folders"
        actions={<HeaderButton label="New folder" icon="add" onPress={openNewFolderDialog} />}
      />
      <List
        source={folders}
        data={folders.data}
        numColumns={2}
        ItemSeparatorComponent={null}
        renderItem={renderFolder}
        keyExtractor={(folder) => folder.id}
        header={
          <>
            <StaleDataNotice resource={folders} />
            <Card className="px-3">
              <OptionRow
                icon="key-outline"
                label="Join with a code"
                description="Got an invite from someone?"
                hasChevron
                onPress={() => navigation.navigate('JoinFolder')}
              />
            </Card>
          </>
        }
        ListEmptyComponent={
          folders.status === 'ready' ? (
            <EmptyState
              icon="folder-open-outline"
              title="No folders yet"
              message="Group saves for a trip or the week’s dinners, and invite someone to add theirs."
            >
              <Button label="Create a folder" icon="add" onPress={openNewFolderDialog} />
            </EmptyState>
          ) : (
            <ResourceFallback
              resource={folders}
              name="your folders"
              skeleton={<FolderGridSkeleton />}
            />
          )
        }
      />
      {isCreating && (
        <NewFolderDialog
          onCreated={(folder) => navigation.navigate('FolderDetail', { folderId: folder.id })}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}

function FolderGridSkeleton() {
  const card = (
    <Card className="flex-1">
      <View className="aspect-[4/3] bg-white/10" />
      <View className="gap-3 px-3 py-4">
        <SkeletonLine className="w-3/4" />
        <SkeletonLine className="w-1/3" />
      </View>
    </Card>
  );
  const row = (
    <View className="flex-row gap-3">
      {card}
      {card}
    </View>
  );

  return (
    <Skeleton>
      {row}
      {row}
    </Skeleton>
  );
}
