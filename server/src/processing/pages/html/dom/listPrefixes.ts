interface Numbering {
  nextNumber: number;
  increment: 1 | -1;
}

function readInteger(element: Element, attributeName: string): number | undefined {
  const value = element.getAttribute(attributeName) ?? '';
  return /^\d{1,9}$/.test(value) ? Number(value) : undefined;
}

function readNumbering(list: Element): Numbering {
  const isReversed = list.hasAttribute('reversed');
  return {
    nextNumber: readInteger(list, 'start') ?? (isReversed ? list.childElementCount : 1),
    increment: isReversed ? -1 : 1,
  };
}

/** Tracks the open lists of a traversal, to give each item its indentation and bullet or number. */
export class ListPrefixes {
  /** Null for a bulleted list. */
  private readonly numberings: (Numbering | null)[] = [];

  openList(list: Element): void {
    this.numberings.push(list.localName === 'ol' ? readNumbering(list) : null);
  }

  closeList(): void {
    this.numberings.pop();
  }

  takePrefix(item: Element): string {
    const indentation = '  '.repeat(Math.max(this.numberings.length - 1, 0));
    const numbering = this.numberings.at(-1);
    if (!numbering) return `${indentation}- `;
    const number = readInteger(item, 'value') ?? numbering.nextNumber;
    numbering.nextNumber = number + numbering.increment;
    return `${indentation}${number}. `;
  }
}
