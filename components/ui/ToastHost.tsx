import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Icon } from './Icon';
import { NOTICE_ICONS, type NoticeTone } from './Notice';
import { Text } from './Text';
import { applyOpacity, colors, shadows, sizes, textColors } from './theme';
import { BAR_HEIGHT } from './useContentPadding';

const VISIBILITY_DURATION_MS = 3500;

export function showToast(tone: NoticeTone, title: string, message?: string): void {
  Toast.show({ type: tone, text1: title, text2: message });
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}

interface ToastCardProps extends ToastConfigParams<unknown> {
  tone: NoticeTone;
}

function ToastCard({ tone, text1, text2, isVisible }: ToastCardProps) {
  return (
    <View
      role="status"
      aria-hidden={!isVisible}
      className="mx-4 self-stretch rounded-control"
      style={styles.card}
    >
      <View
        className="flex-row overflow-hidden rounded-control border bg-surface"
        style={{ borderColor: applyOpacity(colors[tone], 0.6) }}
      >
        <View className="w-1" style={{ backgroundColor: colors[tone] }} />
        <View className="min-h-pill flex-1 flex-row items-center gap-2.5 px-3 py-2.5">
          <Icon name={NOTICE_ICONS[tone]} size={22} color={textColors[tone]} />
          <View className="flex-1">
            <Text variant="subheading">{text1}</Text>
            {text2 && (
              <Text variant="caption" tone="secondary">
                {text2}
              </Text>
            )}
          </View>
        </View>
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  info: (params) => <ToastCard tone="info" {...params} />,
  success: (params) => <ToastCard tone="success" {...params} />,
  warning: (params) => <ToastCard tone="warning" {...params} />,
  danger: (params) => <ToastCard tone="danger" {...params} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={insets.bottom + BAR_HEIGHT + 2 * sizes.barGap}
        visibilityTime={VISIBILITY_DURATION_MS}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A hidden toast rests below the window's edge, where it must not extend the layout.
  layer: { overflow: 'hidden', pointerEvents: 'box-none' },
  card: { boxShadow: shadows.floating, pointerEvents: 'none' },
});
