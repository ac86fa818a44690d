import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsAndroid } from '@/state/AppContext';
import { SIZE, SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { BarButton } from './BarButton';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useBackPress } from './useBackPress';

const BAR_HEIGHT = 60;

interface AppBarProps {
  title?: string;
  onBack(): void;
  /** BarButtons, shown at the trailing edge. */
  children?: ReactNode;
}

export function AppBar({ title, onBack, children }: AppBarProps): ReactElement {
  const { t } = useTranslation();
  const isAndroid = useIsAndroid();
  const pressBack = useBackPress(onBack);
  return (
    <View style={styles.bar}>
      {isAndroid ? (
        <Touchable aria-label={t('common.back')} onPress={pressBack} style={styles.androidBack}>
          <Icon glyph={ArrowLeft} size="large" />
        </Touchable>
      ) : (
        <BarButton label={t('common.back')} icon={ChevronLeft} isIconOnly onPress={pressBack} />
      )}
      <View style={styles.title}>
        {title ? (
          <AppText role="heading" variant="barTitle" numberOfLines={1}>
            {title}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
  },
  androidBack: {
    width: SIZE.androidTouchTarget,
    height: SIZE.androidTouchTarget,
    marginLeft: -SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { flex: 1, marginLeft: SPACING.xs },
});
