import { useEffect, useEffectEvent, useRef } from 'react';
import { View, type ModalProps } from 'react-native';

/** Replaces the Jest preset's Modal, which never calls `onDismiss` as iOS does. */
export default function NativeModal({
  visible: isVisible = true,
  onDismiss,
  ...props
}: ModalProps) {
  const wasVisibleRef = useRef(false);
  const reportDismissal = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (wasVisibleRef.current && !isVisible) reportDismissal();
    wasVisibleRef.current = isVisible;
  }, [isVisible]);

  return isVisible ? <View {...props} /> : null;
}
