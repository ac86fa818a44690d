import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

/** The error line under a field. Announced when it appears. */
export function FieldMessage({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <AppText variant="secondary" color="errorText">
      {message}
    </AppText>
  );
}
