import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useFolders } from '../../hooks/useFolders';
import { Button } from '../ui/Button';
import { ChipButton } from '../ui/ChipButton';
import { selectHue } from '../ui/selectHue';
import { Text } from '../ui/Text';
import { isShared } from './folderText';
import { NewFolderDialog } from './NewFolderDialog';

interface FolderChoiceProps {
  /** Undefined selects no folder. */
  value: string | undefined;
  onChange: (folderId: string | undefined) => void;
}

/** Selects at most one folder for a new save. One row keeps Save in view above the keyboard. */
export function FolderChoice({ value, onChange }: FolderChoiceProps) {
  const folders = useFolders();
  const [isCreating, setIsCreating] = useState(false);

  return (
    <View>
      <View className="-mr-3.5 -mt-2 flex-row items-center justify-between">
        <Text variant="label" tone="secondary">
          Folder
        </Text>
        <Button
          isCompact
          label="New folder"
          icon="add"
          variant="text"
          onPress={() => setIsCreating(true)}
        />
      </View>
      <ScrollView
        // A new folder is listed first, so the row returns to its start.
        key={folders.data?.length}
        horizontal
        role="radiogroup"
        aria-label="Folder"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-5"
        contentContainerClassName="gap-2 px-5"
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
