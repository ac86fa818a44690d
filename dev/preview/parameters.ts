import { z } from 'zod';

import { OPERATION_NAMES } from '../faults/operationGate';

const insetSchema = z.coerce.number<string>().nonnegative();

const parametersSchema = z.strictObject({
  platform: z.enum(['ios', 'android']).default('ios'),
  /** A BCP 47 tag. */
  language: z.string().default('en'),
  fontScale: z.coerce.number().positive().default(1),
  /** Safe-area insets in CSS order: top, right, bottom, left. */
  insets: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.tuple([insetSchema, insetSchema, insetSchema, insetSchema]))
    .default([0, 0, 0, 0]),
  library: z.enum(['samples', 'empty', 'large', 'long', 'edgeCases']).default('samples'),
  hasSoftKeyboard: z.stringbool().default(false),
  /** Held from the first render, for states that exist only during start-up. */
  heldOperation: z.enum(OPERATION_NAMES).optional(),
});

/** The URL parameters of app.html. */
export type PreviewParameters = z.output<typeof parametersSchema>;
export type LibraryName = PreviewParameters['library'];
export type Insets = PreviewParameters['insets'];

export function parseParameters(queryString: string): PreviewParameters {
  const result = parametersSchema.safeParse(Object.fromEntries(new URLSearchParams(queryString)));
  if (!result.success) throw new Error(`invalid URL parameters\n${z.prettifyError(result.error)}`);
  return result.data;
}

export function getAppUrl(parameters: Partial<PreviewParameters>): string {
  const entries = Object.entries(parameters)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, String(value)]);
  return `/app.html?${new URLSearchParams(entries)}`;
}
