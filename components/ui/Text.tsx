import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { textColors, typography, type TextTone, type TextVariant } from './theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
}

export function Text({ variant = 'body', tone = 'primary', style, ...props }: TextProps) {
  return (
    <NativeText style={[typography[variant], { color: textColors[tone] }, style]} {...props} />
  );
}
