import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from '@/components/Card';
import { ToastHost } from '@/components/ToastHost';
import type { BookDocument, BookStatus } from '@/domain/book';
import { useWindowLayout } from '@/responsive/useWindowLayout';
import { SIZE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { KeyboardHint } from './KeyboardHint';
import { RecordingPage } from './page/RecordingPage';
import { usePageFailure } from './page/usePageFailure';
import { PhraseList } from './PhraseList';
import { RecordingBanner } from './RecordingBanner';
import { Transport } from './transport/Transport';

const LANDSCAPE_PANE_WIDTH = 330;
const MIN_PAGE_WIDTH = 230;

interface RecordingWorkspaceProps {
  document: BookDocument;
  status: BookStatus;
}

/** The page with its controls below or beside it. A resize changes styles and remounts neither. */
export function RecordingWorkspace({ document, status }: RecordingWorkspaceProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const { hasTwoPanes, isRegular, isShort } = useWindowLayout();
  const { width } = useWindowDimensions();
  const isSideBySide = hasTwoPanes || (isShort && width >= LANDSCAPE_PANE_WIDTH + MIN_PAGE_WIDTH);

  // A phone rarely has a keyboard, so there the hint takes up room only after a key press.
  const [hasKeyboard, setHasKeyboard] = useState(false);
  const shouldShowKeyboardHint = hasKeyboard || isRegular;
  const [hasPageFailed, setHasPageFailed] = usePageFailure();

  return (
    <View style={[styles.workspace, isSideBySide && styles.sideBySide]}>
      <View style={styles.pageColumn}>
        <RecordingBanner />
        <RecordingPage
          document={document}
          onKeyPress={() => setHasKeyboard(true)}
          onFailureChange={setHasPageFailed}
        />
        <ToastHost bottomOffset={isSideBySide ? bottomInset : 0} />
      </View>
      <View
        style={[
          styles.controls,
          isSideBySide ? styles.sidePane : styles.bottomPane,
          hasTwoPanes && styles.widePane,
          { paddingBottom: bottomInset },
        ]}
      >
        {hasTwoPanes && <PhraseList document={document} />}
        {shouldShowKeyboardHint && <KeyboardHint />}
        {shouldShowKeyboardHint && <Divider />}
        <Transport status={status} hasPageFailed={hasPageFailed} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  workspace: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  pageColumn: { flex: 1, backgroundColor: colors.page },
  controls: { borderColor: colors.border, backgroundColor: colors.card },
  bottomPane: { borderTopWidth: SIZE.border },
  sidePane: {
    width: LANDSCAPE_PANE_WIDTH,
    justifyContent: 'center',
    borderLeftWidth: SIZE.border,
  },
  widePane: { width: SIZE.sidePane },
}));
