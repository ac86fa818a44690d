import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BarButton } from '@/components/BarButton';
import { Sheet } from '@/components/Sheet';
import type { BookDocument } from '@/domain/book';
import { SPACING } from '@/theme/metrics';

import { BuildFailed } from './BuildFailed';
import { BuildFinished } from './BuildFinished';
import { BuildProgress } from './BuildProgress';
import { ReadingAppsNote } from './ReadingAppsNote';
import { SilentClipsWarning } from './SilentClipsWarning';
import type { BuildFlow } from './useBuildFlow';

interface BuildSheetProps {
  document: BookDocument;
  flow: BuildFlow;
  /** Called after the sheet is gone. Omitted on the Preview screen, where closing is enough. */
  onPreview?(): void;
}

/** One sheet for every stage of Build and Share, so that no stage waits for a transition. */
export function BuildSheet({ document, flow, onPreview }: BuildSheetProps): ReactElement {
  const { t } = useTranslation();
  const { subject: stage, isVisible, openModal, closeModal } = flow.sheet;
  const shouldOpenPreview = useRef(false);
  const isBuilding = stage?.name === 'building';

  // The second tap of a double tap on Build lands on the backdrop, and must not cancel.
  function closeUnlessBuilding(): void {
    if (!isBuilding) closeModal();
  }

  function closeForPreview(): void {
    shouldOpenPreview.current = true;
    closeModal();
  }

  function handleDismissal(): void {
    if (shouldOpenPreview.current) onPreview?.();
    shouldOpenPreview.current = false;
  }

  function showReadingApps(): void {
    openModal({ name: 'readingApps', onDone: () => openModal({ name: 'finished' }) });
  }

  return (
    <Sheet
      label={t('build.sheet')}
      isVisible={isVisible}
      onClose={closeUnlessBuilding}
      onDismissed={handleDismissal}
    >
      {isBuilding && <BuildProgress document={document} onCancel={flow.cancelBuild} />}
      {stage?.name === 'confirmingSilence' && (
        <SilentClipsWarning {...stage} onClose={closeModal} />
      )}
      {stage?.name === 'failed' && <BuildFailed {...stage} onClose={closeModal} />}
      {stage?.name === 'readingApps' && <ReadingAppsNote {...stage} />}
      {stage?.name === 'finished' && (
        <BuildFinished
          document={document}
          onShare={flow.requestShare}
          onPreview={closeForPreview}
          onShowReadingApps={showReadingApps}
        />
      )}
      {!isBuilding && (
        <BarButton
          label={t('common.close')}
          icon={X}
          isIconOnly
          onPress={closeModal}
          style={styles.closeButton}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', top: 0, right: SPACING.xxl },
});
