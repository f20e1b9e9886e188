import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Folder } from '../../services/api/types';
import { PressableCard } from '../ui/Card';
import { formatCount } from '../ui/formatting';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { textColors } from '../ui/theme';
import { FolderCollage } from './FolderCollage';
import { formatFolderSummary, isShared } from './folderText';
import { MemberAvatars } from './MemberAvatars';

interface FolderCardProps {
  folder: Folder;
}

export function FolderCard({ folder }: FolderCardProps) {
  const navigation = useNavigation();

  return (
    <PressableCard
      aria-label={`${folder.name}, ${formatFolderSummary(folder)}`}
      onPress={() => navigation.navigate('FolderDetail', { folderId: folder.id })}
      className="flex-1"
    >
      <FolderCollage folder={folder} />
      {isShared(folder) && (
        <View className="absolute left-2 top-2 flex-row items-center gap-1 rounded-chip bg-background/90 px-1.5 py-0.5">
          <Icon name="people" size={12} color={textColors.primary} />
          <Text variant="badge">Shared</Text>
        </View>
      )}
      <View className="-mt-[15px] items-end px-2">
        <MemberAvatars members={folder.members} size={30} />
      </View>
      <View className="gap-0.5 px-3 pb-3">
        <Text variant="subheading" numberOfLines={2}>
          {folder.name}
        </Text>
        <Text variant="caption" tone="tertiary">
          {formatCount(folder.item_count, 'save')}
        </Text>
      </View>
    </PressableCard>
  );
}
