import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { BarButton } from './BarButton';

export interface SheetHeaderProps {
  title: string;
  confirmLabel: string;
  onConfirm(): void;
  /** Omitted by a sheet whose changes apply at once. */
  onCancel?(): void;
}

export function SheetHeader({
  title,
  confirmLabel,
  onConfirm,
  onCancel,
}: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        {onCancel && (
          <BarButton label={t('common.cancel')} icon={X} isIconOnly onPress={onCancel} />
        )}
      </View>
      <AppText role="heading" variant="barTitle" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <BarButton
        label={confirmLabel}
        variant="primary"
        icon={Check}
        isIconOnly
        onPress={onConfirm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.md,
  },
  leading: { width: SIZE.touchTarget },
  title: { flex: 1, textAlign: 'center' },
});
