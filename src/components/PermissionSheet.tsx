import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, useShowToast } from '@/state/AppContext';

import { MessagePanel } from './MessagePanel';
import type { ModalProps } from './ModalLayer';
import { Sheet } from './Sheet';

interface PermissionSheetProps extends ModalProps {
  icon: LucideIcon;
  heading: string;
  message: string;
}

/** Explains a refused permission and offers the system Settings. */
export function PermissionSheet({
  icon,
  heading,
  message,
  ...modalProps
}: PermissionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const showToast = useShowToast();

  function openSettings(): void {
    modalProps.onClose();
    permissions.openSettings().catch(() => showToast({ message: t('common.settingsFailed') }));
  }

  return (
    <Sheet label={heading} {...modalProps}>
      <MessagePanel
        icon={icon}
        heading={heading}
        message={message}
        actions={[
          { label: t('common.openSettings'), onPress: openSettings },
          { label: t('common.notNow'), variant: 'link', onPress: modalProps.onClose },
        ]}
      />
    </Sheet>
  );
}
