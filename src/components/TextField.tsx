import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countGraphemes } from '@/domain/text/graphemes';
import { SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldMessage } from './FieldMessage';
import { useScrollTarget } from './FormScrollView';

interface TextFieldProps extends AppTextInputProps {
  /** Shown in the counter. Longer text is not truncated. */
  lengthLimit?: number;
  error?: string | null;
  /** Shown under the input, and kept above the keyboard with it. */
  children?: ReactNode;
}

/** An input with its label, counter and error line. It needs a FormScrollView above it. */
export function TextField({
  lengthLimit,
  error,
  onFocus,
  onBlur,
  children,
  ...inputProps
}: TextFieldProps): ReactElement {
  const fieldRef = useRef<View>(null);
  const setScrollTarget = useScrollTarget();
  const textLength = countGraphemes(inputProps.value.trim());
  return (
    <View ref={fieldRef} style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" aria-hidden style={styles.label}>
          {inputProps.label}
        </AppText>
        {lengthLimit !== undefined && (
          <AppText variant="count" color={textLength > lengthLimit ? 'errorText' : 'secondaryText'}>
            {`${textLength}/${lengthLimit}`}
          </AppText>
        )}
      </View>
      <AppTextInput
        isInvalid={Boolean(error)}
        accessibilityHint={error ?? undefined}
        onFocus={() => {
          setScrollTarget(fieldRef);
          onFocus?.();
        }}
        onBlur={() => {
          setScrollTarget(null);
          onBlur?.();
        }}
        {...inputProps}
      />
      {error ? <FieldMessage message={error} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.md },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  label: { flex: 1 },
});
