import path from 'node:path';

import type { PreviewServer, ViteDevServer } from 'vite';

const VITE_OPTIONS = { configFile: 'dev/vite.config.mts', logLevel: 'warn' } as const;

/** Paths are relative to the working directory, which npm scripts set to the project root. */
export function getOutputDirectory(suiteName: string) {
  return path.resolve(process.env.PREVIEW_OUTPUT_DIRECTORY ?? `output/${suiteName}`);
}

/**
 * Builds the preview for production and serves it on PREVIEW_PORT, by default a free port. With
 * PREVIEW_URL, it returns that running server instead.
 */
export async function startPreviewServer(outputDirectory: string) {
  const { PREVIEW_URL, PREVIEW_PORT = '0' } = process.env;
  if (PREVIEW_URL) return { url: PREVIEW_URL, close: async () => {} };

  const vite = await import('vite');
  const options = {
    ...VITE_OPTIONS,
    build: { outDir: path.join(outputDirectory, 'site') },
    preview: { port: Number(PREVIEW_PORT), strictPort: true },
  };
  await vite.build(options);
  return getServerHandle(await vite.preview(options));
}

/** Starts the server of `npm run dev` on a free port. */
export async function startDevelopmentServer() {
  // The global setup's build sets NODE_ENV to production, and each test worker inherits it.
  process.env.NODE_ENV = 'development';
  const vite = await import('vite');
  const server = await vite.createServer(VITE_OPTIONS);
  return getServerHandle(await server.listen());
}

function getServerHandle(server: PreviewServer | ViteDevServer) {
  const url = server.resolvedUrls?.local[0];
  if (!url) throw new Error('the preview server has no local URL');
  return { url, close: () => server.close() };
}
