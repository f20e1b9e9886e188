/** Returns the words of an element's class names and id, in lower case. */
export function getNameWords(element: Element): string {
  if (!element.hasAttribute('class') && !element.hasAttribute('id')) return '';
  // The id of a heading or a section is usually its title, such as "sharing-a-kitchen".
  const isTitled =
    /^(h\d|section)$/.test(element.localName) ||
    /^H\d$/.test(element.firstElementChild?.tagName ?? '');
  const names = `${element.getAttribute('class') ?? ''} ${isTitled ? '' : element.id}`;
  return names
    .replace(/\b(tag|category)-\S+/g, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[-_]+/g, ' ')
    .toLowerCase();
}
