import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { useWindowLayout } from '@/responsive/useWindowLayout';
import { SPACING } from '@/theme/metrics';

import { useEditor, useEditorStore } from './EditorContext';

export function SaveFailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { sideMargin } = useWindowLayout();
  const { saveDraft } = useEditorStore().getState();
  const hasSaveFailed = useEditor((state) => state.hasSaveFailed);
  if (!hasSaveFailed) return null;
  return (
    <View style={{ paddingHorizontal: sideMargin, paddingBottom: SPACING.xs }}>
      <Banner
        tone="error"
        message={t('editor.saveFailed.banner')}
        action={{ label: t('common.retry'), onPress: () => void saveDraft() }}
      />
    </View>
  );
}
