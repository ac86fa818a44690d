import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Cover, COVER_SHAPES } from '@/components/Cover';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import type { StatusTone } from '@/components/statusTones';
import type { BookStatus } from '@/domain/book';
import { formatDuration } from '@/i18n/formatters';
import { useWindowLayout } from '@/responsive/useWindowLayout';
import type { BookSummary, LibraryEntry } from '@/storage/bookSummary';
import { SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { getEntryTitle } from './entryLabels';

const PROGRESS_BAR_WIDTH = 36;

const STATUS_TONES: Record<BookStatus, StatusTone> = {
  draft: 'neutral',
  recorded: 'info',
  built: 'success',
  stale: 'warning',
};

/** The cover and the text of a library row. */
export function BookDetails({ entry }: { entry: LibraryEntry }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const coverSize = useWindowLayout().isRegular ? 'large' : 'thumbnail';
  const title = getEntryTitle(t, entry);
  const subtitle = entry.isReadable
    ? entry.summary.author
    : t(`library.unreadable.${entry.reason}`);
  return (
    <>
      {entry.isReadable ? (
        <Cover
          bookId={entry.id}
          title={title}
          coverPath={entry.summary.coverPath}
          size={coverSize}
        />
      ) : (
        <View style={[styles.unreadableCover, COVER_SHAPES[coverSize]]}>
          <Icon glyph={FileExclamationPoint} color="errorText" size="large" />
        </View>
      )}
      <View style={styles.textColumn}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== '' && (
          <AppText
            variant="secondary"
            color="secondaryText"
            numberOfLines={entry.isReadable ? 1 : undefined}
          >
            {subtitle}
          </AppText>
        )}
        {entry.isReadable && <StatusLine summary={entry.summary} />}
      </View>
    </>
  );
}

function StatusLine({ summary }: { summary: BookSummary }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, recordedPhraseCount, spokenPhraseCount, durationMs } = summary;
  const isComplete = status !== 'draft' && recordedPhraseCount === spokenPhraseCount;
  return (
    // The row's label has these values, and TalkBack would stop on the progress bar as well.
    <View aria-hidden style={styles.statusLine}>
      <Badge label={t(`library.status.${status}`)} tone={STATUS_TONES[status]} />
      <View style={styles.figures}>
        {!isComplete && (
          <ProgressBar
            label={t('common.recordingProgress')}
            fraction={recordedPhraseCount / Math.max(1, spokenPhraseCount)}
            style={styles.progress}
          />
        )}
        <AppText variant="count" color="secondaryText" style={styles.count}>
          {isComplete
            ? `${t('common.phraseCount', { count: spokenPhraseCount })} · ${formatDuration(durationMs)}`
            : `${recordedPhraseCount} / ${spokenPhraseCount}`}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  unreadableCover: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.track,
  },
  textColumn: { flex: 1, gap: SPACING.xxs },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    marginTop: SPACING.xs,
  },
  figures: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  progress: { width: PROGRESS_BAR_WIDTH },
  count: { flexShrink: 1 },
}));
