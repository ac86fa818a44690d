// Serves the URLs of FileSystem.getFileUrl. It is in the root directory so that its scope is `/`.
import { createFileResponse } from './files/fileResponse';
import { getFilePath } from './files/fileUrl';

// TypeScript's WebWorker library cannot share a project with its DOM library.
interface FetchEvent {
  request: Request;
  respondWith(response: Promise<Response>): void;
}
declare const self: {
  clients: { claim(): Promise<void> };
  skipWaiting(): Promise<void>;
  addEventListener(type: 'install' | 'message', listener: () => void): void;
  addEventListener(type: 'fetch', listener: (event: FetchEvent) => void): void;
};

self.addEventListener('install', () => void self.skipWaiting());

self.addEventListener('message', () => void self.clients.claim());

self.addEventListener('fetch', (event) => {
  const path = getFilePath(event.request.url);
  if (path !== null) event.respondWith(createFileResponse(path, event.request));
});
