import type { BookDocument } from './book';

/** The outcome of an edit that a rule can refuse. The screen translates `reason`. */
export type EditResult<Reason extends string> =
  { isAccepted: true; document: BookDocument } | { isAccepted: false; reason: Reason };
