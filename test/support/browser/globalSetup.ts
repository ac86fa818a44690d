import type { FullConfig } from '@playwright/test';

import { startPreviewServer } from './previewServer';

export default async function startServerForWorkers(config: FullConfig) {
  const server = await startPreviewServer(config.metadata.outputDirectory);
  // Workers start later, and read the variable when they load the configuration.
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
