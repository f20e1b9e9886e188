import { ReadingVotes } from './readingVotes.js';
import { CERTAIN_CONFIDENCE, isSamePosition, type TextRow } from './textBox.js';
import { countNumberEdits, measureDifference } from './textSimilarity.js';

/** A track survives one sample in which its row was not read. */
const MAX_SAMPLE_GAP = 2;
const MAX_CERTAIN_DIFFERENCE = 0.08;
const MAX_UNCERTAIN_DIFFERENCE = 0.25;
const MAX_MISREADING_DIFFERENCE = 0.4;
const MAX_MISREAD_NUMBER_EDITS = 2;

/** The readings of one row of text while it stays on screen. */
interface Track {
  /** By sample index. */
  readings: Map<number, TextRow>;
  firstIndex: number;
  lastIndex: number;
  votes: ReadingVotes;
}

/**
 * Follows each row through consecutive samples. Returns the samples with every reading replaced by
 * the best reading of its row, and with single gaps filled.
 */
export function stabilizeRows(samples: TextRow[][]): TextRow[][] {
  const tracksBySample = buildTracks(samples);
  const stableSamples = samples.map((): TextRow[] => []);

  for (const track of new Set(tracksBySample.flat())) {
    const { readings, firstIndex, lastIndex } = track;
    const neighbors = [firstIndex - 1, lastIndex + 1].flatMap(
      (index) => tracksBySample[index] ?? [],
    );
    const { best } = (neighbors.find((other) => isMisreadingOf(track, other)) ?? track).votes;

    for (let index = firstIndex; index <= lastIndex; index++) {
      const { box } = readings.get(index) ?? readings.get(index - 1) ?? best;
      const isCovered = samples[index]?.some((row) => isSamePosition(row.box, box));
      if (readings.has(index) || !isCovered) stableSamples[index]?.push({ ...best, box });
    }
  }
  return stableSamples;
}

/** "Hold for 30 seconds" and "Hold for 45 seconds" are different rows, however similar. */
export function isSameText(first: TextRow, second: TextRow): boolean {
  const isCertain = Math.min(first.minConfidence, second.minConfidence) >= CERTAIN_CONFIDENCE;
  const isErrorLikely = !isCertain && isSamePosition(first.box, second.box);
  const maxDifference = isErrorLikely ? MAX_UNCERTAIN_DIFFERENCE : MAX_CERTAIN_DIFFERENCE;
  return (
    measureDifference(first.text, second.text) <= maxDifference &&
    countNumberEdits(first.text, second.text) === 0
  );
}

/** Returns, for each sample, the track of each of its rows. */
function buildTracks(samples: TextRow[][]): Track[][] {
  const tracksBySample: Track[][] = [];
  samples.forEach((rows, index) => {
    const openTracks = new Set(tracksBySample.slice(-MAX_SAMPLE_GAP).flat());
    const tracks = rows.map((row) => {
      const track = findTrack([...openTracks], row);
      if (!track) {
        const readings = new Map([[index, row]]);
        return { readings, firstIndex: index, lastIndex: index, votes: new ReadingVotes(row) };
      }
      openTracks.delete(track);
      track.readings.set(index, row);
      track.lastIndex = index;
      track.votes.addReading(row);
      return track;
    });
    tracksBySample.push(tracks);
  });
  return tracksBySample;
}

/** Prefers the same position, but also follows text that scrolls. */
function findTrack(tracks: Track[], row: TextRow): Track | undefined {
  const hasSameText = ({ votes }: Track) => isSameText(votes.best, row);
  return (
    tracks.filter(({ votes }) => isSamePosition(votes.best.box, row.box)).find(hasSameText) ??
    tracks.find(hasSameText)
  );
}

/** A single uncertain reading, next to a better one of similar text, may have misread a number. */
function isMisreadingOf(track: Track, other: Track): boolean {
  const row = track.votes.best;
  const otherRow = other.votes.best;
  return (
    track.readings.size === 1 &&
    row.minConfidence < Math.min(CERTAIN_CONFIDENCE, otherRow.minConfidence) &&
    isSamePosition(row.box, otherRow.box) &&
    measureDifference(row.text, otherRow.text) <= MAX_MISREADING_DIFFERENCE &&
    countNumberEdits(row.text, otherRow.text) <= MAX_MISREAD_NUMBER_EDITS
  );
}
