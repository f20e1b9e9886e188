import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useFolders } from '../../hooks/useFolders';
import { ChipButton } from '../ui/ChipButton';
import { selectHue } from '../ui/selectHue';
import { Text } from '../ui/Text';
import { textColors } from '../ui/theme';
import { isShared } from './folderText';
import { NewFolderDialog } from './NewFolderDialog';

/** Four rows and part of a fifth, which shows that the chips scroll. */
const MAX_CHIP_AREA_HEIGHT = 200;

interface FolderChoiceProps {
  /** Undefined selects no folder. */
  value: string | undefined;
  onChange: (folderId: string | undefined) => void;
}

/** Selects at most one folder for a new save. */
export function FolderChoice({ value, onChange }: FolderChoiceProps) {
  const folders = useFolders();
  const [isCreating, setIsCreating] = useState(false);

  return (
    <View>
      <Text variant="label" tone="secondary">
        Folder
      </Text>
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight: MAX_CHIP_AREA_HEIGHT }}
        contentContainerClassName="flex-row flex-wrap gap-x-2"
      >
        <ChipButton label="No folder" isSelected={!value} onPress={() => onChange(undefined)} />
        {folders.data?.map((folder) => (
          <ChipButton
            key={folder.id}
            label={folder.name}
            icon={isShared(folder) ? 'people' : 'folder'}
            color={selectHue(folder.id).light}
            isSelected={folder.id === value}
            onPress={() => onChange(folder.id)}
          />
        ))}
        <ChipButton
          label="New folder"
          icon="add"
          color={textColors.secondary}
          onPress={() => setIsCreating(true)}
        />
      </ScrollView>
      {isCreating && (
        <NewFolderDialog
          onCreated={(folder) => onChange(folder.id)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </View>
  );
}
