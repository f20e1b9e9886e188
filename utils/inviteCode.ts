const INVITE_CODE = /^[A-Z0-9]{8}$/;
const INVITE_LINK = /\/join\/([a-z0-9]{8})(?![a-z0-9])/i;

/** Returns the code of a `tuckaway://join/<code>` or `https://…/join/<code>` link in `text`. */
export function parseInviteLink(text: string): string | null {
  return INVITE_LINK.exec(text)?.[1]?.toUpperCase() ?? null;
}

/** Reads an invite code in any letter case, with spaces or dashes, or from a pasted invitation. */
export function parseInviteCode(text: string): string | null {
  const code = text
    .normalize('NFKC')
    .replace(/[\s\p{Dash_Punctuation}\p{Format}]/gu, '')
    .toUpperCase();
  return INVITE_CODE.test(code) ? code : parseInviteLink(text);
}
