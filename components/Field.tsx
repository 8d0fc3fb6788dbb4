import { useContext } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, typeScale } from '@/constants/theme';

import { InsideSheet } from './Sheet';
import { SheetInput } from './SheetInput';
import { themed, usePalette } from './theme';
import { Typography } from './Typography';

/** The bare grey box, for where its label stands elsewhere. Give it an `aria-label`. */
export function InputBox({ style, ...rest }: TextInputProps) {
  const styles = useStyles();
  const Input = useContext(InsideSheet) ? SheetInput : TextInput;
  return (
    <Input
      maxFontSizeMultiplier={2}
      placeholderTextColor={usePalette().secondary}
      style={[styles.input, rest.multiline && styles.lines, style]}
      {...rest}
    />
  );
}

export function FieldError({ message }: { message?: string }) {
  return message ? (
    <Typography role="alert" variant="note" color="danger">
      {message}
    </Typography>
  ) : null;
}

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
}

export function Field({ label, hint, error, ...input }: Props) {
  return (
    <View style={useStyles().field}>
      <Typography variant="label" color="title">
        {label}
      </Typography>
      <InputBox aria-label={label} {...input} />
      <FieldError message={error} />
      {!error && !!hint && (
        <Typography variant="note" color="secondary">
          {hint}
        </Typography>
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    field: { gap: 6 },
    input: {
      fontFamily: typeScale.body.fontFamily,
      // Below 16, iOS Safari zooms the page on focus.
      fontSize: 16,
      color: colors.text,
      minHeight: CONTROL_HEIGHT,
      paddingHorizontal: 14,
      borderRadius: RADIUS,
      borderWidth: 1,
      borderColor: colors.rule,
      backgroundColor: colors.field,
      outlineColor: colors.accent,
    },
    lines: { minHeight: 112, paddingVertical: 12, textAlignVertical: 'top' },
  }),
);
