import { useFolder, useFolderItems } from '../../../hooks/useFolders';
import { useProfile } from '../../../hooks/useSession';
import { isFolderOwner } from '../../../utils/permissions';
import type { StackScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { List } from '../../ui/List';
import { ResourceFallback } from '../../ui/ResourceFallback';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { FolderItemCard } from './FolderItemCard';
import { FolderMenu } from './FolderMenu';
import { FolderOverview } from './FolderOverview';

export function FolderDetailScreen({ navigation, route }: StackScreenProps<'FolderDetail'>) {
  const { folderId } = route.params;
  const folderResource = useFolder(folderId);
  const items = useFolderItems(folderId);
  const profile = useProfile();
  const folder = folderResource.data;

  if (!folder) {
    return (
      <Screen>
        <Header title="Folder" onBack={navigation.goBack} />
        <ScrollContent>
          <ResourceFallback
            resource={folderResource}
            name="this folder"
            notFoundState={
              <EmptyState
                icon="folder-outline"
                title="This folder is gone"
                message="It was deleted, or you’re no longer a member. Your own saves are still in your library."
              >
                <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
              </EmptyState>
            }
          />
        </ScrollContent>
      </Screen>
    );
  }

  const isOwner = isFolderOwner(folder, profile);

  function refreshFolder() {
    folderResource.refresh();
    items.refresh();
  }

  return (
    <Screen>
      <Header
        title={folder.name}
        onBack={navigation.goBack}
        actions={<FolderMenu folder={folder} isOwner={isOwner} />}
      />
      <List
        source={{ ...items, refresh: refreshFolder }}
        data={items.data}
        renderItem={({ item }) => <FolderItemCard folder={folder} item={item} />}
        keyExtractor={(item) => item.id}
        header={
          <>
            <StaleDataNotice resource={items} />
            <FolderOverview folder={folder} isOwner={isOwner} />
          </>
        }
        ListEmptyComponent={
          items.status === 'ready' ? (
            <EmptyState
              icon="folder-open-outline"
              title="Nothing in here yet"
              message="Add saves from your library, or pick this folder the next time you save a link."
            />
          ) : (
            <ResourceFallback resource={items} name="these saves" />
          )
        }
      />
    </Screen>
  );
}
