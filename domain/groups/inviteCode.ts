const INVITE_LINK = /^(?:https?:\/\/\S+|driftline:\/\/?)\/join\/([\w-]+)\/?(?:[?#]\S*)?$/i;
const SEPARATORS = /[\s-]/g;
const INVITE_CODE = /^[A-Z0-9]{10}$/;

/** Returns the code in a typed code or an invite link, or null when `text` is neither. */
export function parseInviteCode(text: string): string | null {
  const code = (INVITE_LINK.exec(text.trim())?.[1] ?? text).replace(SEPARATORS, "").toUpperCase();
  return INVITE_CODE.test(code) ? code : null;
}

/** Returns the code in two groups, for reading aloud. */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 5)}-${code.slice(5)}`;
}
