import { StyleSheet, TextInput as NativeTextInput, type TextInputProps } from 'react-native';

import { colors, textColors, typography } from './theme';

/** An input without a frame. Its container draws the border and the focus state. */
export function TextInput({ style, ...props }: TextInputProps) {
  return (
    <NativeTextInput
      keyboardAppearance="dark"
      placeholderTextColor={textColors.tertiary}
      selectionColor={colors.primary}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    color: textColors.primary,
    fontFamily: typography.reading.fontFamily,
    fontSize: typography.reading.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
