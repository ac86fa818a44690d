import type { MediaKind } from '@/domain/book';
import { getMediaRefusal } from '@/domain/mediaItems';
import type { MediaPicker } from '@/services/system';
import type { MediaRole } from '@/state/library/libraryState';
import type { LibraryStore } from '@/state/libraryStore';

import type { EditorStore, MediaError, MediaImportState } from './editorState';
import { hasValidTitle } from './mergeDraft';

export function createMediaImportSlice(
  { getState, setState }: EditorStore,
  library: LibraryStore,
  mediaPicker: MediaPicker,
): MediaImportState {
  async function importFile(path: string, role: MediaRole): Promise<MediaError | null> {
    const bookId = getState().draft.book.id;
    const result = await library
      .getState()
      .importMedia(bookId, path, role, (importProgress) => setState({ importProgress }));
    if (result.outcome === 'imported') return null;
    return result.outcome === 'refused' ? result.reason : 'storage';
  }

  async function pickAndImport(role: MediaRole): Promise<MediaError | null> {
    // A new book needs its directory before it can take a file.
    if (!(await getState().saveDraft())) return 'storage';
    const kinds: MediaKind[] = role === 'cover' ? ['image'] : ['image', 'video'];
    const pick = await mediaPicker.pickMedia(kinds);
    if (pick.outcome === 'picked') return importFile(pick.path, role);
    if (pick.outcome === 'permissionDenied') setState({ isPhotoAccessDenied: true });
    return pick.outcome === 'failed' ? 'unreadable' : null;
  }

  return {
    importProgress: null,
    isPhotoAccessDenied: false,
    acknowledgePhotoDenial: () => setState({ isPhotoAccessDenied: false }),

    async addMedia(role) {
      const { draft, importProgress } = getState();
      if (importProgress !== null) return null;
      if (role === 'cover' && !hasValidTitle(draft)) return 'titleRequired';
      const refusal = role === 'body' ? getMediaRefusal(draft, 'image') : null;
      if (refusal) return refusal;

      setState({ importProgress: 0 });
      return pickAndImport(role).finally(() => setState({ importProgress: null }));
    },
  };
}
