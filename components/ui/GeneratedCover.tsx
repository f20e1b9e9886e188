import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { colors, type Hue } from './theme';

interface GeneratedCoverProps {
  hue: Hue;
  icon?: IconName;
  iconSize?: number;
}

/** Fills its parent with artwork for content that has no thumbnail. */
export function GeneratedCover({ hue, icon, iconSize = 32 }: GeneratedCoverProps) {
  return (
    <LinearGradient
      colors={[hue.deep, colors.surface]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, styles.cover]}
    >
      <View className="absolute -right-6 -top-1/4 aspect-square h-3/4 rounded-full bg-white/10" />
      <View className="absolute -bottom-1/3 -left-6 aspect-square h-3/4 rounded-full bg-white/5" />
      {icon && <Icon name={icon} size={iconSize} color={hue.light} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
