import { randomInt } from 'node:crypto';
import type { Invite } from './folderSchemas.js';

const CODE_LENGTH = 8;
/** Omits the look-alikes 0, O, 1, I and L. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

export function generateInviteCode(): string {
  return Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

/** Reads a code in any letter case, with spaces or dashes, or inside a pasted invite link. */
export function parseInviteCode(text: string): string | undefined {
  const normalizedText = text.normalize('NFKC');
  const typedCode = normalizedText.match(/\/join\/([a-z0-9]+)/i)?.[1] ?? normalizedText;
  const code = typedCode.replace(/[^\p{L}\p{N}]/gu, '').toUpperCase();
  return CODE_PATTERN.test(code) ? code : undefined;
}

export function buildInvite(code: string, baseUrl: string): Invite {
  return { invite_code: code, invite_url: `${baseUrl}/join/${code}` };
}
