import Images from 'lucide-react-native/icons/images';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { PermissionSheet } from '@/components/PermissionSheet';
import { Screen } from '@/components/Screen';
import { useServices, useStores } from '@/state/AppContext';
import { createEditorStore, type EditorOptions } from '@/state/editor/editorStore';

import { EditorContext } from './EditorContext';

/** A screen that owns one editor store. Later values of the options are ignored. */
export function EditorFrame({
  children,
  ...options
}: PropsWithChildren<EditorOptions>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { library } = useStores();
  const [editor] = useState(() => createEditorStore(services, library, options));
  const isPhotoAccessDenied = useStore(editor, (state) => state.isPhotoAccessDenied);

  useEffect(() => editor.getState().startEditing(), [editor]);

  return (
    <EditorContext value={editor}>
      <Screen>
        {children}
        <PermissionSheet
          icon={Images}
          heading={t('editor.photoAccess.heading')}
          message={t('editor.photoAccess.message')}
          isVisible={isPhotoAccessDenied}
          onClose={editor.getState().acknowledgePhotoDenial}
        />
      </Screen>
    </EditorContext>
  );
}
