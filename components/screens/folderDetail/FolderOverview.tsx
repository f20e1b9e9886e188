import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import type { Folder } from '../../../services/api/types';
import { isShared } from '../../folders/folderText';
import { MemberAvatars } from '../../folders/MemberAvatars';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { formatCount } from '../../ui/formatting';
import { OptionRow } from '../../ui/OptionRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { InviteSheet } from './InviteSheet';
import { MembersSheet } from './MembersSheet';

interface FolderOverviewProps {
  folder: Folder;
  isOwner: boolean;
}

export function FolderOverview({ folder, isOwner }: FolderOverviewProps) {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'members' | 'invite' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const memberNames = folder.members.map((member) => member.display_name).join(', ');

  return (
    <>
      <Card className="px-3 pb-3 pt-1">
        <OptionRow
          hasChevron
          label={formatCount(folder.members.length, 'member')}
          description={isShared(folder) ? memberNames : 'Only you can see this folder'}
          leading={<MemberAvatars members={folder.members} size={40} />}
          onPress={() => setOpenSheet('members')}
        />
        <View className="flex-row flex-wrap gap-2 pt-1">
          <Button
            isCompact
            label="Add saves"
            icon="add"
            onPress={() => navigation.navigate('AddSaves', { folderId: folder.id })}
            className="grow"
          />
          {isOwner && (
            <Button
              isCompact
              label="Invite"
              icon="person-add-outline"
              variant="secondary"
              onPress={() => setOpenSheet('invite')}
              className="grow"
            />
          )}
        </View>
      </Card>
      {folder.item_count > 0 && <SectionTitle title={formatCount(folder.item_count, 'save')} />}
      {openSheet === 'members' && (
        <MembersSheet folder={folder} isOwner={isOwner} onClose={closeSheet} />
      )}
      {openSheet === 'invite' && <InviteSheet folder={folder} onClose={closeSheet} />}
    </>
  );
}
