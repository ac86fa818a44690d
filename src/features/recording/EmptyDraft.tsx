import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar } from '@/components/AppBar';
import { CenteredContent } from '@/components/CenteredContent';
import { MessagePanel } from '@/components/MessagePanel';
import { Screen } from '@/components/Screen';

interface EmptyDraftProps {
  title: string;
  onBack(): void;
  onEdit(): void;
}

/** The Recording screen of a draft that has no body. */
export function EmptyDraft({ title, onBack, onEdit }: EmptyDraftProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <AppBar title={title} onBack={onBack} />
      <CenteredContent>
        <MessagePanel
          icon={Pencil}
          heading={t('recording.emptyDraft.heading')}
          message={t('recording.emptyDraft.message')}
          actions={[{ label: t('recording.emptyDraft.action'), onPress: onEdit }]}
        />
      </CenteredContent>
    </Screen>
  );
}
