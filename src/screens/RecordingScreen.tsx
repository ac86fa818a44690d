import { useMemo, type ReactElement } from 'react';

import { BookLoader } from '@/components/BookLoader';
import { Screen } from '@/components/Screen';
import type { BookDocument } from '@/domain/book';
import { getBookStatus } from '@/domain/bookStatus';
import { hasSpokenBody } from '@/domain/phrases/spokenPhrases';
import { BuildSheet } from '@/features/build/BuildSheet';
import { useBuildFlow } from '@/features/build/useBuildFlow';
import { EmptyDraft } from '@/features/recording/EmptyDraft';
import { MicrophoneSheet } from '@/features/recording/MicrophoneSheet';
import { RecordingBar } from '@/features/recording/RecordingBar';
import { RecordingProvider } from '@/features/recording/RecordingProvider';
import { RecordingWorkspace } from '@/features/recording/RecordingWorkspace';
import { useFocusedDocument } from '@/features/recording/useFocusedDocument';
import type { ScreenProps } from '@/routes';

export function RecordingScreen({ navigation, route }: ScreenProps<'Recording'>): ReactElement {
  return (
    <BookLoader bookId={route.params.bookId}>
      {(document) => <LoadedRecording latestDocument={document} navigation={navigation} />}
    </BookLoader>
  );
}

interface LoadedRecordingProps extends Pick<ScreenProps<'Recording'>, 'navigation'> {
  latestDocument: BookDocument;
}

function LoadedRecording({ latestDocument, navigation }: LoadedRecordingProps): ReactElement {
  const document = useFocusedDocument(latestDocument);
  const status = useMemo(() => getBookStatus(document), [document]);
  const buildFlow = useBuildFlow(document);
  const { id: bookId, title } = document.book;
  const openEditor = (): void => navigation.navigate('BodyEdit', { bookId });
  const openPreview = (): void => navigation.navigate('Preview', { bookId });

  if (!hasSpokenBody(document))
    return <EmptyDraft title={title} onBack={navigation.goBack} onEdit={openEditor} />;

  return (
    <RecordingProvider bookId={bookId}>
      <Screen>
        <RecordingBar
          document={document}
          status={status}
          onBack={navigation.goBack}
          onEdit={openEditor}
          onPreview={openPreview}
          onShare={buildFlow.requestShare}
          onBuild={buildFlow.requestBuild}
        />
        <RecordingWorkspace document={document} status={status} />
        <MicrophoneSheet />
        <BuildSheet document={document} flow={buildFlow} onPreview={openPreview} />
      </Screen>
    </RecordingProvider>
  );
}
