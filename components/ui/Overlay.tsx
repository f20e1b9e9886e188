import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { create } from 'zustand';

/** Ids of the mounted overlays, topmost last. */
const useOverlayStack = create<{ ids: string[] }>(() => ({ ids: [] }));

interface OverlayProps {
  children: ReactNode;
}

/**
 * A full-screen layer above the navigator that ends at the top of the keyboard. The portal applies
 * updates asynchronously, so the state of a text input must live inside `children`.
 */
export function Overlay({ children }: OverlayProps) {
  const id = useId();
  const isCovered = useOverlayStack(({ ids }) => ids.slice(0, -1).includes(id));

  useEffect(() => {
    useOverlayStack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useOverlayStack.setState(({ ids }) => ({ ids: ids.filter((otherId) => otherId !== id) }));
  }, [id]);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <Layer isCovered={isCovered}>{children}</Layer>
      </KeyboardAvoidingView>
    </Portal>
  );
}

/** Renders overlays above `children`, which screen readers skip while an overlay is open. */
export function OverlayHost({ children }: OverlayProps) {
  const hasOverlay = useOverlayStack(({ ids }) => ids.length > 0);

  return (
    <Portal.Host>
      <Layer isCovered={hasOverlay}>{children}</Layer>
    </Portal.Host>
  );
}

interface LayerProps extends OverlayProps {
  isCovered: boolean;
}

/** Not collapsable, because toggling `aria-hidden` on a flattened view reparents its native children. */
function Layer({ isCovered, children }: LayerProps) {
  return (
    <View collapsable={false} aria-hidden={isCovered} className="flex-1">
      {children}
    </View>
  );
}
