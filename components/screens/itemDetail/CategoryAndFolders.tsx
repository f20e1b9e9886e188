import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSetCategory } from '../../../hooks/useItems';
import type { Category, Item } from '../../../services/api/types';
import { CATEGORY_STYLES } from '../../items/categories';
import { CategoryPicker } from '../../items/CategoryPicker';
import { Card, Divider } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { ChipButton } from '../../ui/ChipButton';
import { playSelectionHaptic } from '../../ui/haptics';
import { selectHue } from '../../ui/selectHue';
import { Text } from '../../ui/Text';
import { showErrorToast } from '../../ui/toasts';

interface CategoryAndFoldersProps {
  item: Item;
  isEditable: boolean;
}

export function CategoryAndFolders({ item, isEditable }: CategoryAndFoldersProps) {
  const navigation = useNavigation();
  const setCategory = useSetCategory(item.id);
  const { label, icon, hue } = CATEGORY_STYLES[item.category];

  function changeCategory(category: Category) {
    playSelectionHaptic();
    setCategory
      .mutateAsync(category)
      .catch((error) => showErrorToast('Couldn’t change the category', error));
  }

  return (
    <View className="gap-2">
      <Card className="px-4 py-1">
        <PropertyRow label="Category">
          {isEditable ? (
            <CategoryPicker value={item.category} onChange={changeCategory} />
          ) : (
            <View className="h-touch justify-center">
              <Chip isLarge label={label} icon={icon} color={hue.light} />
            </View>
          )}
        </PropertyRow>
        {item.folders.length > 0 && (
          <>
            <Divider />
            <PropertyRow label={item.folders.length === 1 ? 'Folder' : 'Folders'}>
              {item.folders.map((folder) => (
                <ChipButton
                  key={folder.id}
                  label={folder.name}
                  icon="folder"
                  color={selectHue(folder.id).light}
                  onPress={() => navigation.navigate('FolderDetail', { folderId: folder.id })}
                />
              ))}
            </PropertyRow>
          </>
        )}
      </Card>
      {!isEditable && (
        <Text variant="caption" tone="secondary" className="px-1">
          Saved by {item.owner_display_name || 'another member'}. Only they can change it.
        </Text>
      )}
    </View>
  );
}

interface PropertyRowProps {
  label: string;
  children: ReactNode;
}

function PropertyRow({ label, children }: PropertyRowProps) {
  return (
    <View className="flex-row items-start gap-3 py-1.5">
      <View className="min-h-touch min-w-20 justify-center">
        <Text variant="label" tone="secondary">
          {label}
        </Text>
      </View>
      <View className="flex-1 flex-row flex-wrap gap-x-2">{children}</View>
    </View>
  );
}
