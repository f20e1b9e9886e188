import type { TextRow } from './textBox.js';
import { countWords } from './textSimilarity.js';

/** The recogniser drops spaces far more often than it invents them, so each word adds weight. */
const WEIGHT_PER_WORD = 2.5;

/** Selects a spelling among the readings of one row. Each votes with its confidence. */
export class ReadingVotes {
  /** The summed votes and the most certain reading of each spelling. */
  private readonly spellings = new Map<string, { total: number; row: TextRow }>();

  constructor(public best: TextRow) {
    this.addReading(best);
  }

  addReading(row: TextRow): void {
    const spelling = this.spellings.get(row.text) ?? { total: 0, row };
    spelling.total += row.minConfidence ** 2;
    if (row.minConfidence > spelling.row.minConfidence) spelling.row = row;
    this.spellings.set(row.text, spelling);

    const bestTotal = this.spellings.get(this.best.text)?.total ?? 0;
    const weight = getSpacingWeight(row.text, this.best.text);
    if (spelling.total * weight >= bestTotal) this.best = spelling.row;
  }
}

function getSpacingWeight(text: string, otherText: string): number {
  const differsInSpacesOnly = text.replaceAll(' ', '') === otherText.replaceAll(' ', '');
  return differsInSpacesOnly ? WEIGHT_PER_WORD ** (countWords(text) - countWords(otherText)) : 1;
}
