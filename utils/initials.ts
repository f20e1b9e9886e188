/** A code point with its combining marks. Hermes has no `Intl.Segmenter`. */
const FIRST_CHARACTER_PATTERN = /^.\p{Mark}*/u;

/** Returns the first characters of the first and last words, as the server does for members. */
export function getInitials(displayName: string): string {
  return displayName
    .trim()
    .split(/\s+/)
    .filter((_, index, words) => index === 0 || index === words.length - 1)
    .map((word) => FIRST_CHARACTER_PATTERN.exec(word)?.[0])
    .join('')
    .toUpperCase();
}
