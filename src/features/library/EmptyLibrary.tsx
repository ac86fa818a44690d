import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CenteredContent } from '@/components/CenteredContent';
import { MessagePanel } from '@/components/MessagePanel';
import { useWindowLayout } from '@/responsive/useWindowLayout';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

export function EmptyLibrary({ onAddBook }: { onAddBook(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  return (
    <CenteredContent>
      {!isShort && <HighlightIllustration />}
      <MessagePanel
        heading={t('library.empty.heading')}
        message={t('library.empty.message')}
        actions={[
          { label: t('library.newBook'), icon: Plus, onPress: onAddBook, style: styles.action },
        ]}
      />
    </CenteredContent>
  );
}

function HighlightIllustration(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card accessible style={styles.page}>
      <AppText variant="book" color="pageText" maxScale={1}>
        {t('library.empty.firstLine')}
      </AppText>
      <View style={styles.highlight}>
        <AppText variant="book" color="onHighlight" maxScale={1}>
          {t('library.empty.highlightedLine')}
        </AppText>
      </View>
      <AppText variant="book" color="pageText" maxScale={1}>
        {t('library.empty.lastLine')}
      </AppText>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: {
    alignSelf: 'center',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingVertical: SPACING.section,
    paddingHorizontal: SPACING.page,
    backgroundColor: colors.page,
  },
  highlight: {
    marginHorizontal: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.highlight,
    boxShadow: `0 2px 0 ${colors.highlightEdge}`,
  },
  action: { alignSelf: 'center', paddingHorizontal: SPACING.section },
}));
