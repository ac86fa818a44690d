import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { MessagePanel } from '@/components/MessagePanel';
import type { Phrase } from '@/domain/book';
import { truncateText } from '@/i18n/formatters';
import { useWindowLayout } from '@/responsive/useWindowLayout';
import { SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

/** A longer list would push the actions out of a small window. */
const MAX_LISTED_PHRASE_COUNT = 3;

interface SilentClipsWarningProps {
  silentPhrases: Phrase[];
  onContinue(): void;
  onClose(): void;
}

export function SilentClipsWarning({
  silentPhrases,
  onContinue,
  onClose,
}: SilentClipsWarningProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const listedCount = useWindowLayout().isShort ? 1 : MAX_LISTED_PHRASE_COUNT;
  const unlistedCount = silentPhrases.length - listedCount;
  return (
    <MessagePanel
      icon={VolumeX}
      heading={t('build.silent.heading', { count: silentPhrases.length })}
      message={t('build.silent.message')}
      actions={[
        { label: t('build.backToBook'), onPress: onClose },
        { label: t('build.silent.buildAnyway'), variant: 'secondary', onPress: onContinue },
      ]}
    >
      <Card style={styles.list}>
        {silentPhrases.slice(0, listedCount).map((phrase) => (
          <AppText key={phrase.id} color="pageText">
            {truncateText(phrase.text)}
          </AppText>
        ))}
        {unlistedCount > 0 && (
          <AppText variant="secondary" color="secondaryText">
            {t('build.silent.more', { unlistedCount })}
          </AppText>
        )}
      </Card>
    </MessagePanel>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: {
    gap: SPACING.md,
    marginTop: SPACING.xs,
    padding: SPACING.xl,
    backgroundColor: colors.page,
  },
}));
