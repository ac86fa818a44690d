import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AppTextInput } from '@/components/AppTextInput';
import { BarButton } from '@/components/BarButton';
import { FieldMessage } from '@/components/FieldMessage';
import { useScrollTarget } from '@/components/FormScrollView';
import { clampLineIndex, getLineContext, getMaxLineIndex } from '@/domain/imageLine';
import { useEditor } from '@/features/editor/EditorContext';
import { useFontScale } from '@/state/AppContext';
import { SIZE, SPACING } from '@/theme/metrics';

import { LineExcerpt } from './LineExcerpt';

/** At the default text size. With less room, the stepper moves under the label. */
const MIN_LABEL_WIDTH = 90;

interface LineFieldProps {
  label: string;
  /** May be out of range after the body was shortened. */
  lineIndex: number;
  onChange(lineIndex: number): void;
}

/** Steps or types the line after which media appears, and shows the words around it. */
export function LineField({ label, lineIndex, onChange }: LineFieldProps): ReactElement {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const book = useEditor((state) => state.syncedDraft.book);
  const fieldRef = useRef<View>(null);
  const setScrollTarget = useScrollTarget();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isTypedValueClamped, setIsTypedValueClamped] = useState(false);

  const validIndex = clampLineIndex(book, lineIndex);
  const maxIndex = getMaxLineIndex(book);
  const { position, precedingText, followingText } = getLineContext(book, validIndex);

  function typeLineIndex(text: string): void {
    setTypedText(text);
    if (text.trim() === '') return;
    const typedIndex = Number(text.normalize('NFKC'));
    setIsTypedValueClamped(clampLineIndex(book, typedIndex) !== typedIndex);
    onChange(typedIndex);
  }

  function stepLineIndex(step: number): void {
    setTypedText(null);
    setIsTypedValueClamped(false);
    onChange(validIndex + step);
  }

  function endTyping(): void {
    setTypedText(null);
    setScrollTarget(null);
  }

  return (
    <View ref={fieldRef} style={styles.field}>
      <View style={styles.row}>
        <View style={[styles.labels, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
          <AppText>{label}</AppText>
          <AppText variant="secondary" color="secondaryText">
            {t(`editor.line.${position}`)}
          </AppText>
        </View>
        <View style={styles.stepper}>
          <BarButton
            label={t('editor.line.earlier', { label })}
            icon={Minus}
            isIconOnly
            isDisabled={position === 'afterTitle'}
            onPress={() => stepLineIndex(-1)}
          />
          <AppTextInput
            label={label}
            value={typedText ?? String(validIndex)}
            variant="button"
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            onChangeText={typeLineIndex}
            onFocus={() => setScrollTarget(fieldRef)}
            onBlur={endTyping}
            style={[styles.input, { width: SIZE.touchTarget * Math.max(1, fontScale) }]}
          />
          <BarButton
            label={t('editor.line.later', { label })}
            icon={Plus}
            isIconOnly
            isDisabled={validIndex === maxIndex}
            onPress={() => stepLineIndex(1)}
          />
        </View>
      </View>
      {(isTypedValueClamped || validIndex !== lineIndex) && (
        <FieldMessage message={t('editor.line.clamped', { maxIndex, lineIndex: validIndex })} />
      )}
      {position === 'afterBodyLine' && (
        <LineExcerpt precedingText={precedingText} followingText={followingText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  labels: { flexGrow: 1, flexShrink: 1 },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  input: {
    minHeight: SIZE.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: 0,
    textAlign: 'center',
  },
});
