import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';
import { Pill } from './Pill';
import { Text } from './Text';
import { applyOpacity, colors, MAX_BAR_FONT_SCALE, sizes, textColors } from './theme';

const SCRIM_COLORS = [
  colors.background,
  colors.background,
  applyOpacity(colors.background, 0),
] as const;

interface HeaderFrameProps {
  children: ReactNode;
  /** A row below the pills. Pass its height to `useContentPadding`. */
  accessory?: ReactNode;
}

/** Positions a row of pills above the content, on a scrim that keeps the status bar legible. */
export function HeaderFrame({ children, accessory }: HeaderFrameProps) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.frame, { paddingTop: insets.top + sizes.barGap }]}>
      <LinearGradient colors={SCRIM_COLORS} locations={[0, 0.85, 1]} style={styles.scrim} />
      <View className="flex-row justify-between gap-2 px-4 pb-1.5">{children}</View>
      {accessory}
    </View>
  );
}

interface TitlePillProps {
  title: string;
  onBack?: () => void;
}

export function TitlePill({ title, onBack }: TitlePillProps) {
  return (
    <Pill className="shrink">
      {onBack && (
        <IconButton icon="arrow-back" label="Back" color={textColors.primary} onPress={onBack} />
      )}
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className={onBack ? 'shrink pr-4' : 'shrink px-4'}
      >
        {title}
      </Text>
    </Pill>
  );
}

interface HeaderProps extends TitlePillProps {
  actions?: ReactNode;
}

export function Header({ actions, ...titleProps }: HeaderProps) {
  return (
    <HeaderFrame>
      <TitlePill {...titleProps} />
      {actions && <Pill>{actions}</Pill>}
    </HeaderFrame>
  );
}

type HeaderButtonProps = Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;

/** A text button for a header's `actions`. */
export function HeaderButton(props: HeaderButtonProps) {
  return <Button isCompact variant="text" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} {...props} />;
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1, pointerEvents: 'box-none' },
  scrim: { position: 'absolute', top: 0, right: 0, bottom: -12, left: 0, pointerEvents: 'none' },
});
