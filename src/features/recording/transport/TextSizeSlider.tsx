import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { useRecordingContext } from '@/features/recording/RecordingContext';
import { useShowToast, useStores } from '@/state/AppContext';
import { MAX_TEXT_SIZE, MIN_TEXT_SIZE } from '@/state/settingsStore';
import { SIZE, SPACING } from '@/theme/metrics';
import { BAR_FONT_SCALE } from '@/theme/typography';
import { useColors } from '@/theme/useTheme';

export function TextSizeSlider(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'recording.textSize' });
  const colors = useColors();
  const showToast = useShowToast();
  const { pageRef } = useRecordingContext();
  const { recordTextSize, setRecordTextSize } = useStore(useStores().settings);
  // The native slider holds its own value. Writing it back during a drag makes the thumb jump.
  const [initialTextSize] = useState(recordTextSize);
  const valueText = t('value', { size: recordTextSize });

  function changeTextSize(textSize: number): void {
    setRecordTextSize(textSize).catch(() => showToast({ message: t('saveFailed') }));
  }

  return (
    <View style={styles.row}>
      <AppText aria-hidden variant="controlLabel" maxScale={1}>
        {t('sample')}
      </AppText>
      <Slider
        accessibilityLabel={t('label')}
        accessibilityValue={{ text: valueText }}
        aria-valuemin={MIN_TEXT_SIZE}
        aria-valuemax={MAX_TEXT_SIZE}
        aria-valuenow={recordTextSize}
        value={initialTextSize}
        minimumValue={MIN_TEXT_SIZE}
        maximumValue={MAX_TEXT_SIZE}
        step={1}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accent}
        onValueChange={changeTextSize}
        onSlidingComplete={() => pageRef.current?.requestFocus()}
        style={styles.slider}
      />
      <AppText aria-hidden variant="heading" maxScale={1}>
        {t('sample')}
      </AppText>
      <AppText variant="count" color="secondaryText" maxScale={BAR_FONT_SCALE}>
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xxl,
  },
  slider: { flex: 1, height: SIZE.touchTarget },
});
