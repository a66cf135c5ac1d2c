import { DOMParser } from "@xmldom/xmldom";

const MAX_HTML_LENGTH = 20_000;
const MAX_NAME_LENGTH = 120;
const MAX_DESCRIPTION_LENGTH = 2000;

const HIDDEN_ELEMENT = /<(script|style|head)\b[\s\S]*?(?:<\/\1>|$)/gi;
const LINE_BREAK_TAG = /<(?:br\b[^<>]*|\/(?:p|div|tr|li|h\d))>/gi;
const CELL_END_TAG = /<\/t[dh]>/gi;
const TAG = /<[/!?]?[a-z-][^<>]*>/gi;
const ENTITY = /&#?\w+;/g;
const WHITESPACE = /\s+/g;

function collapseWhitespace(text: string): string {
  return text.replace(WHITESPACE, " ").trim().normalize();
}

function decodeEntity(entity: string): string {
  const parser = new DOMParser({ onError: () => undefined });
  return parser.parseFromString(`<p>${entity}</p>`, "text/html").documentElement?.textContent ?? "";
}

export function toPlainName(name: string): string {
  return collapseWhitespace(name).slice(0, MAX_NAME_LENGTH);
}

/** Returns the text that a KML description, which may be HTML, shows to a reader. */
export function toPlainDescription(html: string): string {
  const text = html
    .slice(0, MAX_HTML_LENGTH)
    .replace(HIDDEN_ELEMENT, "")
    .replace(LINE_BREAK_TAG, "\n")
    .replace(CELL_END_TAG, " ")
    .replace(TAG, "")
    .replace(ENTITY, decodeEntity)
    .split("\n")
    .map(collapseWhitespace)
    .filter(Boolean)
    .join("\n");
  return text.length > MAX_DESCRIPTION_LENGTH ? `${text.slice(0, MAX_DESCRIPTION_LENGTH)}…` : text;
}
