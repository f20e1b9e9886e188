import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useSetCategory } from '../../../hooks/useItems';
import type { Category, Item } from '../../../services/api/types';
import { CATEGORY_STYLES } from '../../items/categories';
import { CategoryPicker } from '../../items/CategoryPicker';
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
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-x-2">
        {isEditable ? (
          <CategoryPicker value={item.category} onChange={changeCategory} />
        ) : (
          <Chip isLarge label={label} icon={icon} color={hue.light} />
        )}
        {item.folders.map((folder) => (
          <ChipButton
            key={folder.id}
            label={folder.name}
            icon="folder"
            color={selectHue(folder.id).light}
            onPress={() => navigation.navigate('FolderDetail', { folderId: folder.id })}
          />
        ))}
      </View>
      {!isEditable && (
        <Text variant="caption" tone="secondary">
          {item.owner_display_name ? `Saved by ${item.owner_display_name}. ` : ''}Only the person
          who saved it can change it.
        </Text>
      )}
    </View>
  );
}
