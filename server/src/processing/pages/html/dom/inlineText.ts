const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

export function isElement(node: Node): node is Element {
  return node.nodeType === node.ELEMENT_NODE;
}

/** Style sheets separate adjacent spans such as `<span>Make</span><span>Suzuki</span>`. */
export function startsNewWord(element: Element): boolean {
  if (!/^(span|a|label|time)$/.test(element.localName)) return false;
  const { previousSibling } = element;
  if (!previousSibling || !isElement(previousSibling)) return false;
  const boundary = previousSibling.textContent.slice(-1) + element.textContent.slice(0, 1);
  return /[\p{Ll}:]\p{Lu}|\p{N}\p{L}|[\p{L}:]\p{N}/u.test(boundary);
}

/**
 * Returns the text of raised digits that follow a number, which would otherwise join it: "1 1/2"
 * and "10⁶" instead of "11/2" and "106". Returns undefined for any other element.
 */
export function readRaisedDigits(element: Element): string | undefined {
  if (element.localName !== 'sup') return undefined;
  const digits = element.textContent;
  if (!/^\d+$/.test(digits) || !/\d$/.test(element.previousSibling?.textContent ?? '')) {
    return undefined;
  }
  const isNumerator = /^[/⁄]\d*$/.test(element.nextSibling?.textContent ?? '');
  return isNumerator
    ? ` ${digits}`
    : digits.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
}
