export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Runs `operation`, and puts `fieldName` before the message of its error. */
export async function runForField<Result>(
  fieldName: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw new Error(`${fieldName}: ${getErrorMessage(error)}`, { cause: error });
  }
}
