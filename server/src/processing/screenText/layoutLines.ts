import { getHorizontalOverlap, isSameRow, type TextRow } from './textBox.js';

export const STEP_MARKER = /^(?:step (\d{1,2})\b|(\d{1,2})[.)](?!\d))/i;

export function layoutLines(rows: TextRow[]): string[] {
  const sorted = rows.toSorted((a, b) =>
    isSameRow(a.box, b.box) ? a.box.centerX - b.box.centerX : a.box.centerY - b.box.centerY,
  );
  const lines: TextRow[][] = [];
  for (const row of sorted) {
    const line = lines.at(-1);
    const above = line?.at(-1);
    const isAdjacent =
      above &&
      getHorizontalOverlap(above.box, row.box) > 0 &&
      row.box.centerY - above.box.centerY < 1.5 * above.box.height;
    if (
      line &&
      isAdjacent &&
      !STEP_MARKER.test(row.text) &&
      (STEP_MARKER.test(line[0]?.text ?? '') || /^\p{Ll}/u.test(row.text))
    )
      line.push(row);
    else lines.push([row]);
  }
  return lines.map((line) => line.map(({ text }) => text).join(' '));
}
