import { View } from 'react-native';

import type { FolderMember } from '../../services/api/types';
import { Avatar } from '../ui/Avatar';

const MAX_AVATAR_COUNT = 3;
const OVERLAP_RATIO = 0.2;

interface MemberAvatarsProps {
  members: FolderMember[];
  size: number;
}

export function MemberAvatars({ members, size }: MemberAvatarsProps) {
  const initials = members.map((member) => member.initials);
  const shownCount = MAX_AVATAR_COUNT - 1;
  const labels =
    initials.length > MAX_AVATAR_COUNT
      ? [...initials.slice(0, shownCount), `+${initials.length - shownCount}`]
      : initials;

  return (
    <View className="flex-row">
      {labels.map((label, index) => (
        <View key={index} style={index > 0 && { marginLeft: -size * OVERLAP_RATIO }}>
          <Avatar initials={label} size={size} />
        </View>
      ))}
    </View>
  );
}
