import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';

import { InlineError } from './InlineError';
import { Text } from './Text';
import { TextInput } from './TextInput';
import { sizes } from './theme';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  error?: string | null;
  /** A control at the trailing edge of the field. */
  accessory?: ReactNode;
}

export function TextField({ label, error, accessory, style, ...inputProps }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-primary' : 'border-highlight';

  return (
    <View className="gap-2">
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <View
        className={clsx(
          'flex-row items-center rounded-control border bg-background/70',
          error ? 'border-danger' : validBorderClass,
        )}
      >
        <TextInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[{ flex: 1, minHeight: sizes.pillHeight, paddingHorizontal: 14 }, style]}
          {...inputProps}
        />
        {accessory}
      </View>
      {error && <InlineError message={error} />}
    </View>
  );
}
