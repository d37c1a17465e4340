import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { CORNER, SIZE, SPACE } from '@theme/metrics';
import { createThemedStyles, usePalette } from '@theme/PaletteContext';
import { BODY_FONT_SIZE, FONT } from '@theme/textStyles';
import { Column } from './Layout';
import { Typography } from './Typography';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A field's label above its control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  return (
    <Column gap="tiny">
      <Typography variant="label" tone="textSoft">
        {label}
      </Typography>
      {children}
      {error ? (
        <Typography variant="detail" tone="danger" role="alert" aria-live="polite">
          {error}
        </Typography>
      ) : null}
      {hint && !error ? (
        <Typography variant="small" tone="textMuted">
          {hint}
        </Typography>
      ) : null}
    </Column>
  );
}

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** A unit shown after the text. */
  suffix?: string;
  isInvalid?: boolean;
}

/** The outlined text input alone; it needs an `aria-label`. */
export function TextBox({ suffix, isInvalid, style, onFocus, onBlur, ...props }: TextBoxProps) {
  const palette = usePalette();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      <TextInput
        keyboardAppearance={palette.isNight ? 'dark' : 'light'}
        placeholderTextColor={palette.textMuted}
        cursorColor={palette.accents.brand.color}
        maxFontSizeMultiplier={2}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
      />
      {suffix ? (
        <Typography tone="textSoft" style={styles.suffix}>
          {suffix}
        </Typography>
      ) : null}
    </View>
  );
}

export function LabeledInput({ label, hint, error, ...props }: FieldFrameProps & TextBoxProps) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextBox
        aria-label={label}
        isInvalid={error !== undefined}
        // iOS then scrolls the form, instead of the input, to follow the caret.
        scrollEnabled={props.multiline ? false : undefined}
        {...props}
      />
    </FieldFrame>
  );
}

export const useInputStyles = createThemedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.medium,
    borderRadius: CORNER.control,
    borderWidth: SIZE.outline,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.accents.brand.color },
  invalid: { borderColor: palette.accents.danger.color },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.target,
    paddingHorizontal: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: palette.text,
    fontFamily: FONT.regular,
    fontSize: BODY_FONT_SIZE,
  },
  multiline: {
    minHeight: SIZE.target + SPACE.large,
    paddingVertical: SPACE.medium,
    textAlignVertical: 'top',
  },
  suffix: { flexShrink: 0 },
}));
