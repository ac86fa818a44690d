import { z } from 'zod';

import type { PageMessage } from '@/page/recording/protocol';

const pageMessageSchema: z.ZodType<PageMessage> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('phraseTap'), index: z.int().nonnegative() }),
  z.object({ type: z.literal('videoTap') }),
  z.object({ type: z.literal('key'), code: z.string(), isRepeat: z.boolean() }),
]);

/** Returns null for invalid `data`. An exception in a native event handler would end the app. */
export function parsePageMessage(data: string): PageMessage | null {
  try {
    return pageMessageSchema.parse(JSON.parse(data));
  } catch {
    return null;
  }
}
