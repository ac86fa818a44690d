import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { useFontScale } from '@/state/AppContext';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';
import { getTextStyle, hasJapaneseGlyphs, type TextVariant } from '@/theme/typography';
import { createStylesHook, useColors } from '@/theme/useTheme';

/** `maxLength` breaks Japanese composition, so a limit is validated and never enforced. */
export interface AppTextInputProps extends Omit<TextInputProps, 'maxLength'> {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  onChangeText(text: string): void;
  onFocus?(): void;
  onBlur?(): void;
  variant?: TextVariant;
  isInvalid?: boolean;
  /** A multiline input takes its height from here and scrolls its text. */
  frameStyle?: StyleProp<ViewStyle>;
}

/** An outlined input in a theme role. */
export function AppTextInput({
  label,
  value,
  onChangeText,
  onFocus,
  onBlur,
  variant = 'input',
  isInvalid = false,
  frameStyle,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { i18n } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  // A font change can end a composition, so typed text keeps its font until the field is left.
  const [typing, setTyping] = useState<{ text: string; isJapanese: boolean } | null>(null);
  const isJapanese =
    typing?.text === value ? typing.isJapanese : i18n.language === 'ja' || hasJapaneseGlyphs(value);
  // A line height moves the text of a single-line iOS input off its centre.
  const { lineHeight, ...fontStyle } = getTextStyle(variant, isJapanese, useFontScale());
  const lineStyle = inputProps.multiline ? [styles.multiline, { lineHeight }] : styles.singleLine;

  return (
    <View style={[styles.frame, frameStyle]}>
      <TextInput
        aria-label={label}
        value={value}
        allowFontScaling={false}
        autoComplete="off"
        // Android's full-screen landscape editor would cover the toolbar and error messages.
        disableFullscreenUI
        placeholderTextColor={colors.secondaryText}
        onChangeText={(text) => {
          setTyping({ text, isJapanese });
          onChangeText(text);
        }}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          setTyping(null);
          onBlur?.();
        }}
        style={[styles.input, fontStyle, lineStyle, style]}
        {...inputProps}
      />
      <View style={[styles.outline, isFocused && styles.focused, isInvalid && styles.invalid]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.field, backgroundColor: colors.card },
  input: {
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
  },
  singleLine: { minHeight: SIZE.field },
  multiline: { position: 'absolute', inset: 0, textAlignVertical: 'top' },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: SIZE.border,
    borderColor: colors.fieldOutline,
    borderRadius: RADIUS.field,
    pointerEvents: 'none',
  },
  focused: { borderWidth: SIZE.focusBorder, borderColor: colors.accent },
  invalid: { borderColor: colors.errorText },
}));
