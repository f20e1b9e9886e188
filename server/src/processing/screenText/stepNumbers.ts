/** "Step 2", "2." or "2)", but not the quantity "2.5". */
const STEP_MARKER = /^(?:step (\d{1,2})\b|(\d{1,2})[.)](?!\d))/i;

export function getStepNumber(line: string): number | undefined {
  const match = STEP_MARKER.exec(line);
  return match ? Number(match[1] ?? match[2]) : undefined;
}

/**
 * Sorts the steps of each list by number, and leaves all other lines where they are.
 * A number that repeats starts another list.
 */
export function sortSteps(lines: string[]): string[] {
  const lists: Map<number, string>[] = [];
  for (const line of lines) {
    const stepNumber = getStepNumber(line);
    if (stepNumber === undefined) continue;
    const list = lists.at(-1);
    if (list && !list.has(stepNumber)) list.set(stepNumber, line);
    else lists.push(new Map([[stepNumber, line]]));
  }

  const sortedSteps = lists.flatMap((list) =>
    [...list].sort(([first], [second]) => first - second),
  );
  let stepIndex = 0;
  return lines.map((line) =>
    getStepNumber(line) === undefined ? line : (sortedSteps[stepIndex++]?.[1] ?? line),
  );
}
