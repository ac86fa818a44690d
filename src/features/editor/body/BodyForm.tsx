import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { LeaveGuard } from '@/features/editor/LeaveGuard';
import { MediaSection } from '@/features/editor/media/MediaSection';
import { PhraseSection } from '@/features/editor/phrases/PhraseSection';
import { RubySheet } from '@/features/editor/ruby/RubySheet';
import { useRubySheet } from '@/features/editor/ruby/useRubySheet';
import { useFieldError } from '@/features/editor/useFieldError';

import { BodyPanes } from './BodyPanes';
import { BodyToolbar } from './BodyToolbar';
import { HalfWidthBanner } from './HalfWidthBanner';
import { TextPane } from './TextPane';

export function BodyForm(): ReactElement {
  const { t } = useTranslation();
  const bodyRef = useRef<TextInput>(null);
  const rubySheet = useRubySheet();
  const bodyError = useFieldError('bodyRaw');
  const confirmation = {
    message: t('editor.body.requiredMessage'),
    confirmLabel: t('editor.body.leaveAsDraft'),
    onStay: () => bodyRef.current?.focus(),
  };
  return (
    <>
      <BodyPanes textPane={<TextPane bodyRef={bodyRef} onEditSpan={rubySheet.editSpan} />}>
        <HalfWidthBanner />
        <PhraseSection />
        <MediaSection />
      </BodyPanes>
      <BodyToolbar onRuby={rubySheet.openForSelection} />
      <RubySheet {...rubySheet.modal} />
      <LeaveGuard
        confirmation={bodyError === null ? null : { heading: bodyError, ...confirmation }}
      />
    </>
  );
}
