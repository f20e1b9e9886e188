/** A shorter line ends where its author ended it, as in a heading, a list or a poem. */
const MIN_WRAPPED_LINE_LENGTH = 45;

function isContinuation(previousLine: string, line: string, minLength: number): boolean {
  if (previousLine.length < minLength || /^\s*[a-z][.)]\s/.test(line)) return false;
  if (/^\s*\p{Ll}/u.test(line)) return true;
  return (
    previousLine.length >= MIN_WRAPPED_LINE_LENGTH &&
    /^[\p{L}("“]/u.test(line) &&
    /[\p{L},]$/u.test(previousLine)
  );
}

/** Joins hard-wrapped lines into paragraphs, so that the text reflows on a phone. */
export function unwrapLines(text: string, minLineLength = MIN_WRAPPED_LINE_LENGTH): string {
  const lines = text.split(/\r\n|[\n\r\f]/).map((line) => line.trimEnd());
  return lines
    .map((line, index) => {
      const previousLine = lines[index - 1] ?? '';
      if (!isContinuation(previousLine, line, minLineLength)) return `\n${line}`;
      return (/\p{L}-$/u.test(previousLine) ? '' : ' ') + line.trimStart();
    })
    .join('')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
