import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import {
  colors,
  MAX_FONT_SCALE,
  sizes,
  typography,
} from '../../../shared/theme';

interface TextFieldProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  ref?: Ref<TextInput>;
}

/** A single line without a frame. Its parent draws the outline. */
export function TextField({ label, style, ...inputProps }: TextFieldProps) {
  return (
    <TextInput
      aria-label={label}
      autoCorrect={false}
      autoComplete="off"
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
});
