import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CenteredContent } from './CenteredContent';
import { MessagePanel } from './MessagePanel';
import { useAnnouncement } from './useAnnouncement';

interface ErrorViewProps {
  heading: string;
  message: string;
  retryLabel?: string;
  onRetry(): void;
}

/** Replaces content that failed to load. */
export function ErrorView({ heading, message, retryLabel, onRetry }: ErrorViewProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(heading);
  return (
    <CenteredContent>
      <MessagePanel
        icon={TriangleAlert}
        isError
        heading={heading}
        message={message}
        actions={[{ label: retryLabel ?? t('common.retry'), onPress: onRetry }]}
      />
    </CenteredContent>
  );
}
