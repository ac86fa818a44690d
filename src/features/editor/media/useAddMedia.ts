import { useTranslation } from 'react-i18next';

import { MAX_MEDIA_ITEM_COUNT } from '@/domain/mediaItems';
import { useEditorStore } from '@/features/editor/EditorContext';
import { useShowToast } from '@/state/AppContext';
import type { MediaRole } from '@/state/library/libraryState';
import { MAX_IMAGE_BYTE_LENGTH, MAX_VIDEO_BYTE_LENGTH } from '@/storage/mediaImport';

const LIMITS = {
  itemLimit: MAX_MEDIA_ITEM_COUNT,
  imageMegabytes: MAX_IMAGE_BYTE_LENGTH / 1e6,
  videoGigabytes: MAX_VIDEO_BYTE_LENGTH / 1e9,
};

/** Returns a function that opens the photo picker and reports a refusal or failure in a toast. */
export function useAddMedia(role: MediaRole): () => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const editor = useEditorStore();

  async function addMedia(): Promise<void> {
    const error = await editor.getState().addMedia(role);
    if (error) showToast({ message: t(`editor.media.error.${error}`, LIMITS) });
  }

  return () => void addMedia();
}
