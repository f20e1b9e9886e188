import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useSetCategory } from '../../../hooks/useItems';
import type { Category, Item } from '../../../services/api/types';
import { CATEGORY_STYLES } from '../../items/categories';
import { CategoryPicker } from '../../items/CategoryPicker';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { ChipButton } from '../../ui/ChipButton';
import { playSelectionHaptic } from '../../ui/haptics';
import { selectHue } from '../../ui/selectHue';
import { showErrorToast } from '../../ui/showErrorToast';
import { Text } from '../../ui/Text';

interface OrganizeCardProps {
  item: Item;
  isEditable: boolean;
}

/** The item's category and the folders that it is in. */
export function OrganizeCard({ item, isEditable }: OrganizeCardProps) {
  const navigation = useNavigation();
  const setCategory = useSetCategory(item.id);
  const { label, icon, hue } = CATEGORY_STYLES[item.category];

  function changeCategory(category: Category) {
    playSelectionHaptic();
    setCategory.mutate(category, {
      onError: (error) => showErrorToast('Couldn’t change the category', error),
    });
  }

  return (
    <Card className="px-4 py-2">
      <View className="min-h-touch flex-row items-center gap-3 py-1">
        <Text variant="label" tone="secondary" className="min-w-[72px]">
          Category
        </Text>
        {isEditable ? (
          <CategoryPicker value={item.category} onChange={changeCategory} />
        ) : (
          <Chip label={label} icon={icon} color={hue.light} />
        )}
      </View>
      {item.folders.length > 0 && (
        <View className="flex-row items-center gap-3">
          <Text variant="label" tone="secondary" className="min-w-[72px]">
            Folders
          </Text>
          <View className="flex-1 flex-row flex-wrap gap-x-2">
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
        </View>
      )}
      {!isEditable && (
        <Text variant="caption" tone="tertiary" className="py-2">
          {item.owner_display_name ? `Saved by ${item.owner_display_name}. ` : ''}Only the person
          who saved it can change it.
        </Text>
      )}
    </Card>
  );
}
