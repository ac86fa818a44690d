import serviceWorkerUrl from '../serviceWorker?worker&url';

/** Resolves once the service worker answers this page's requests for file URLs. */
export async function startFileServer(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register(serviceWorkerUrl, { type: 'module' });
  const registration = await serviceWorker.ready;
  if (serviceWorker.controller) return;

  // A page has no controller on its first load and after a hard reload.
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    registration.active?.postMessage('claim');
  });
}
