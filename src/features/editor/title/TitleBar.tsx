import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar } from '@/components/AppBar';
import { BarButton } from '@/components/BarButton';
import { useFieldError } from '@/features/editor/useFieldError';

export function TitleBar({ onBack, onNext }: { onBack(): void; onNext(): void }): ReactElement {
  const { t } = useTranslation();
  const titleError = useFieldError('title');
  const authorError = useFieldError('author');
  return (
    <AppBar onBack={onBack}>
      <BarButton
        label={t('editor.details.next')}
        variant="primary"
        icon={ArrowRight}
        isIconOnly
        isDisabled={titleError !== null || authorError !== null}
        onPress={onNext}
      />
    </AppBar>
  );
}
