const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
const MARKUP_CHARACTER = /[&<>"]/g;
/** Control characters other than tab, LF and CR, and the noncharacters U+FFFE and U+FFFF. */
const ILLEGAL_CHARACTER = /[^\t\n\r -~\u00a0-\ufffd]/g;
const SURROGATE_PAIR_OR_LONE_SURROGATE = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;
const REPLACEMENT_CHARACTER = '\ufffd';

/** Replaces lone surrogates with U+FFFD and removes the characters that XML cannot hold. */
function sanitizeText(text: string): string {
  return text
    .replace(SURROGATE_PAIR_OR_LONE_SURROGATE, (_, pair?: string) => pair ?? REPLACEMENT_CHARACTER)
    .replace(ILLEGAL_CHARACTER, '');
}

/** The result is safe as element content and in a double-quoted attribute, in XML and HTML. */
export function escapeXml(text: string): string {
  return sanitizeText(text).replace(MARKUP_CHARACTER, (character) => ENTITIES[character] ?? '');
}
