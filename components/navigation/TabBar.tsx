import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { openAddLinkSheet } from '../screens/share/addLinkStore';
import { playSelectionHaptic } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { applyOpacity, gradients, sizes, textColors } from '../ui/theme';

/** Below this window width, the bar needs the side margins for the active tab's label. */
const NARROW_WINDOW_WIDTH = 360;
const MAX_LABEL_FONT_SCALE = 1.15;
const [, , BACKGROUND_END_COLOR] = gradients.background;
const SCRIM_COLORS = [applyOpacity(BACKGROUND_END_COLOR, 0), BACKGROUND_END_COLOR] as const;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;

  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: insets.bottom + sizes.barGap, paddingHorizontal: isNarrow ? 8 : 24 },
      ]}
    >
      <LinearGradient colors={SCRIM_COLORS} locations={[0, 0.7]} style={styles.scrim} />
      <Pill role="tablist" className="shrink">
        {state.routes.map((route, index) => {
          const isActive = index === state.index;
          const color = isActive ? textColors.accent : textColors.tertiary;

          function selectTab() {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (isActive) return;
            playSelectionHaptic();
            navigation.navigate(route.name);
          }

          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isActive}
              onPress={selectTab}
              className={clsx(
                'h-touch min-w-touch flex-row items-center justify-center gap-1.5 rounded-full active:opacity-70',
                isNarrow ? 'px-2' : 'px-3.5',
                isActive && 'shrink bg-highlight',
              )}
            >
              {descriptors[route.key]?.options.tabBarIcon?.({ focused: isActive, color, size: 22 })}
              {isActive && (
                <Text
                  variant={isNarrow ? 'badge' : 'label'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                  className="shrink"
                >
                  {route.name}
                </Text>
              )}
            </Pressable>
          );
        })}
      </Pill>
      <AddLinkButton />
    </View>
  );
}

function AddLinkButton() {
  return (
    <Pill>
      <Pressable
        role="button"
        aria-label="Add link"
        onPress={openAddLinkSheet}
        className="active:opacity-70"
      >
        <LinearGradient
          colors={gradients.accent}
          start={{ x: 0.1, y: 0.1 }}
          end={{ x: 0.9, y: 0.9 }}
          style={styles.addRing}
        >
          <View className="flex-1 items-center justify-center rounded-full bg-white">
            <Icon name="add" size={26} color={textColors.inverse} />
          </View>
        </LinearGradient>
      </Pressable>
    </Pill>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: sizes.barGap,
    pointerEvents: 'box-none',
  },
  scrim: { position: 'absolute', top: -24, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  addRing: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    padding: 4,
  },
});
