import type { ReactElement } from 'react';

import { BookLoader } from '@/components/BookLoader';
import { BodyBar } from '@/features/editor/body/BodyBar';
import { BodyForm } from '@/features/editor/body/BodyForm';
import { EditorFrame } from '@/features/editor/EditorFrame';
import { SaveFailureBanner } from '@/features/editor/SaveFailureBanner';
import type { ScreenProps } from '@/routes';

export function BodyEditScreen({ navigation, route }: ScreenProps<'BodyEdit'>): ReactElement {
  const { bookId } = route.params;
  return (
    <BookLoader bookId={bookId}>
      {(document) => (
        <EditorFrame initialDocument={document} initialField="bodyRaw">
          <BodyBar
            onBack={navigation.goBack}
            onOpenDetails={() => navigation.navigate('TitleEdit', { bookId })}
            // Returns to a Recording beneath this screen, or else replaces this screen with one.
            onRecord={() => navigation.popTo('Recording', { bookId })}
          />
          <SaveFailureBanner />
          <BodyForm />
        </EditorFrame>
      )}
    </BookLoader>
  );
}
