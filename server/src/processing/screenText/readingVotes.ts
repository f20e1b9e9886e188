import type { TextRow } from './textBox.js';

/** Selects a spelling among the readings of one row. Each votes with its confidence. */
export class ReadingVotes {
  private readonly voteTotals = new Map<string, number>();
  private bestTotal = 0;

  constructor(public best: TextRow) {
    this.addReading(best);
  }

  addReading(row: TextRow): void {
    const total = (this.voteTotals.get(row.text) ?? 0) + row.minConfidence ** 2;
    this.voteTotals.set(row.text, total);
    if (total <= this.bestTotal) return;
    this.bestTotal = total;
    if (row.text !== this.best.text || row.minConfidence > this.best.minConfidence) this.best = row;
  }
}
