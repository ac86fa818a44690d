const UUID_TEMPLATE = 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx';

/** Returns a version 4 UUID. Hermes has no `crypto`, and these identifiers are not secrets. */
export function createUuid(): string {
  return UUID_TEMPLATE.replace(/[xy]/g, (placeholder) => {
    const digits = placeholder === 'x' ? '0123456789abcdef' : '89ab';
    return digits.charAt(Math.floor(Math.random() * digits.length));
  });
}
