import path from 'node:path';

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
    configFile: 'dev/vite.config.mts',
    logLevel: 'warn',
    build: { outDir: path.join(outputDirectory, 'site') },
    preview: { port: Number(PREVIEW_PORT), strictPort: true },
  } as const;
  await vite.build(options);
  const server = await vite.preview(options);
  const url = server.resolvedUrls?.local[0];
  if (!url) throw new Error('the preview server has no local URL');
  return { url, close: () => server.close() };
}
