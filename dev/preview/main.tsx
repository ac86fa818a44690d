import { App } from '@/App';

import { createPreviewServices } from './createPreviewServices';
import { startFileServer } from './files/startFileServer';
import { parseParameters } from './parameters';
import { createPreviewHost } from './previewHost';
import { renderRoot } from './renderRoot';
import { seedLibraryOnce } from './seeding/seedLibraryOnce';
import { loadFonts } from './system/fonts';
import { createKeyboardHeightStore } from './system/keyboardHeightStore';
import { KeyboardPanel } from './views/KeyboardPanel';

async function startApp(): Promise<void> {
  const parameters = parseParameters(location.search);
  const host = createPreviewHost(parameters);
  // Assigned before the first await, so that it exists when the page's load event fires.
  window.nazoriPreview = host;
  document.documentElement.lang = parameters.language;

  await Promise.all([
    startFileServer(),
    loadFonts(),
    seedLibraryOnce(parameters.library, host.fileSystem),
  ]);

  const keyboardHeightStore = createKeyboardHeightStore(host.display);
  renderRoot(
    <>
      <App services={createPreviewServices(parameters, host, keyboardHeightStore)} />
      <KeyboardPanel heightStore={keyboardHeightStore} />
    </>,
  );
}

startApp().catch((error: unknown) => {
  document.body.innerText = `The preview could not start.\n${String(error)}`;
  reportError(error);
});
