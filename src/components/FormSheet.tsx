import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { FormScrollView } from './FormScrollView';
import type { ModalProps } from './ModalLayer';
import { Sheet } from './Sheet';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

/** A sheet with a header, whose focused TextField stays above the keyboard. */
export function FormSheet({
  title,
  confirmLabel,
  onConfirm,
  onCancel,
  children,
  ...modalProps
}: PropsWithChildren<ModalProps & SheetHeaderProps>): ReactElement {
  const header = (
    <SheetHeader
      title={title}
      confirmLabel={confirmLabel}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
  return (
    <Sheet label={title} header={header} hasOwnScrolling {...modalProps}>
      <FormScrollView contentStyle={styles.content}>{children}</FormScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingHorizontal: SPACING.xxl },
});
