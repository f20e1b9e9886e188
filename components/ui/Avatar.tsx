import { View } from 'react-native';

import { selectHue } from './selectHue';
import { Text } from './Text';

interface AvatarProps {
  initials: string;
  size: number;
}

export function Avatar({ initials, size }: AvatarProps) {
  const fontSize = Math.max(12, Math.round(size * 0.36));

  return (
    <View
      className="items-center justify-center rounded-full border-2 border-surface"
      style={{ width: size, height: size, backgroundColor: selectHue(initials).light }}
    >
      <Text
        variant="badge"
        tone="inverse"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25, letterSpacing: 0 }}
      >
        {initials}
      </Text>
    </View>
  );
}
