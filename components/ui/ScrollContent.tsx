import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { sizes } from './theme';
import { useContentPadding } from './useContentPadding';

/** Leaves room for a field's error message and submit button above the keyboard. */
const KEYBOARD_OFFSET = 110;

interface ScrollContentProps {
  children: ReactNode;
}

/** The scrolling body of a screen that is not a list. */
export function ScrollContent({ children }: ScrollContentProps) {
  const padding = useContentPadding();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...padding, flexGrow: 1, gap: sizes.screenPadding }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
