/** Each rule repairs a confusion between glyphs that look alike, or a space that the model drops. */
const CORRECTIONS: [pattern: RegExp, replacement: string][] = [
  [/\s+/g, ' '],
  [/^ | $/g, ''],
  // "1.Boil" and "Step1:Boil"
  [/^(step) ?(\d+) ?([:.]) ?(?=\S)/i, '$1 $2$3 '],
  [/^(\d{1,2}[.)])(?=\p{L})/u, '$1 '],
  [/(\p{L}[,:])(?=\p{L})/gu, '$1 '],
  // "2 Ib" and "250 mI"
  [/(?<=[\d½¼¾⅓⅔] ?)[I|]b(s?)\b/g, 'lb$1'],
  [/(?<=\d ?)m[I|](?!\w)/g, 'ml'],
  // "18O°C" and "8 0z"
  [/(?<=\d)[Oo](?=[\d°%]|[Oo]+[\d°%])/g, '0'],
  [/(?<=[\d½¼¾⅓⅔] )0z\b/g, 'oz'],
];

export function correctText(text: string): string {
  return CORRECTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
