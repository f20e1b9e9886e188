import { StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Icon } from './Icon';
import { NOTICE_ICONS, type NoticeTone } from './Notice';
import { Text } from './Text';
import { applyOpacity, colors, shadows, textColors } from './theme';
import { useToastOffset } from './toastOffset';

const VISIBILITY_DURATION_MS = 3500;

interface ToastCardProps extends ToastConfigParams<unknown> {
  tone: NoticeTone;
}

function ToastCard({ tone, text1, text2, isVisible }: ToastCardProps) {
  // The library's offset is fixed when a toast is shown, but a toast can outlast its screen.
  const marginBottom = useToastOffset();

  return (
    <View
      testID="toast"
      role="status"
      aria-hidden={!isVisible}
      className="mx-4 self-stretch rounded-control"
      style={[styles.card, { marginBottom }]}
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
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={0}
        avoidKeyboard={false}
        visibilityTime={VISIBILITY_DURATION_MS}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A hidden toast rests below the window's edge, where it must not extend the layout.
  layer: { overflow: 'hidden', pointerEvents: 'box-none' },
  card: { boxShadow: shadows.toast, pointerEvents: 'none' },
});
