import { BlurView } from 'expo-blur';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { applyOpacity, colors, sizes } from './theme';
import { useAndroidBackButton } from './useAndroidBackButton';

const TRANSITION_DURATION_MS = 220;
const DRAG_ACTIVATION_DISTANCE = 10;
const DRAG_DISMISS_DISTANCE = 80;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  closeLabel?: string;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet(props: SheetProps) {
  return (
    <Overlay>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({ title, onClose, children, closeLabel = 'Close' }: SheetProps) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragDistance.set(withTiming(0));
      if (translationY > DRAG_DISMISS_DISTANCE) onClose();
    });

  useAndroidBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      className="flex-1 justify-end overflow-hidden"
      style={{ paddingTop: insets.top + sizes.screenPadding }}
    >
      <Animated.View entering={FadeIn} exiting={FadeOut} style={styles.backdrop}>
        <BlurView tint="dark" intensity={20} style={StyleSheet.absoluteFill} />
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="flex-1" />
      </Animated.View>
      <Animated.View
        entering={SlideInDown.duration(TRANSITION_DURATION_MS)}
        exiting={SlideOutDown.duration(TRANSITION_DURATION_MS)}
        style={styles.panel}
      >
        <Animated.View style={[styles.panel, dragStyle]}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            className="shrink rounded-t-sheet border border-b-0 border-white/10 bg-surface"
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="pb-1 pl-5 pr-2 pt-2">
                <View className="-ml-3 h-1 w-10 self-center rounded-full bg-white/20" />
                <View className="flex-row items-center gap-2">
                  <Text role="heading" variant="heading" numberOfLines={2} className="my-2 flex-1">
                    {title}
                  </Text>
                  <IconButton icon="close" label={closeLabel} onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: (isKeyboardVisible ? 0 : insets.bottom) + sizes.screenPadding },
              ]}
            >
              {children}
            </ScrollView>
          </View>
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: applyOpacity(colors.black, 0.5),
  },
  panel: { flexShrink: 1 },
  content: { gap: 16, paddingHorizontal: 20, paddingTop: 4 },
});
