import { isSamePosition, type TextRow } from './textBox.js';
import { hasSameNumbers, measureDifference } from './textSimilarity.js';

/** A track survives this many consecutive samples in which its row was not read. */
const MAX_MISSED_SAMPLES = 1;
/** A reading whose every character is this probable is taken at face value. */
const CERTAIN_CONFIDENCE = 0.9;
const MAX_CERTAIN_DIFFERENCE = 0.08;
const MAX_UNCERTAIN_DIFFERENCE = 0.3;

/** The readings of one row of text while it stays on screen. */
interface Track {
  readings: Map<number, TextRow>;
  firstSampleIndex: number;
  lastSampleIndex: number;
  best: TextRow;
}

/**
 * Follows each row through consecutive samples, and returns the samples with every reading replaced
 * by the best reading of its row and with short gaps filled.
 */
export function stabilizeRows(samples: TextRow[][]): TextRow[][] {
  const stableSamples = samples.map((): TextRow[] => []);
  for (const { readings, firstSampleIndex, lastSampleIndex, best } of buildTracks(samples)) {
    let box = best.box;
    for (let index = firstSampleIndex; index <= lastSampleIndex; index++) {
      box = readings.get(index)?.box ?? box;
      const isReplaced =
        !readings.has(index) && samples[index]?.some((row) => isSamePosition(row.box, box));
      if (!isReplaced) stableSamples[index]?.push({ ...best, box });
    }
  }
  return stableSamples;
}

function buildTracks(samples: TextRow[][]): Track[] {
  const tracks: Track[] = [];
  let openTracks: Track[] = [];
  samples.forEach((rows, sampleIndex) => {
    openTracks = openTracks.filter(
      (track) => sampleIndex - track.lastSampleIndex <= MAX_MISSED_SAMPLES + 1,
    );
    for (const row of rows) {
      const [track] = openTracks
        .filter(
          ({ lastSampleIndex, best }) => lastSampleIndex < sampleIndex && isSameText(best, row),
        )
        .sort(
          (first, second) =>
            measureDifference(first.best.text, row.text) -
            measureDifference(second.best.text, row.text),
        );
      if (track) {
        track.readings.set(sampleIndex, row);
        track.lastSampleIndex = sampleIndex;
        track.best = selectBestReading([...track.readings.values()].slice(-20));
      } else {
        const newTrack = {
          readings: new Map([[sampleIndex, row]]),
          firstSampleIndex: sampleIndex,
          lastSampleIndex: sampleIndex,
          best: row,
        };
        tracks.push(newTrack);
        openTracks.push(newTrack);
      }
    }
  });
  return tracks;
}

/** "Hold for 30 seconds" and "Hold for 45 seconds" are different rows, however similar. */
export function isSameText(first: TextRow, second: TextRow): boolean {
  const difference = measureDifference(first.text, second.text);
  const isCertain = Math.min(first.minConfidence, second.minConfidence) >= CERTAIN_CONFIDENCE;
  const isMisreadingLikely = !isCertain && isSamePosition(first.box, second.box);
  const maxDifference = isMisreadingLikely ? MAX_UNCERTAIN_DIFFERENCE : MAX_CERTAIN_DIFFERENCE;
  return difference <= maxDifference && hasSameNumbers(first.text, second.text);
}

function selectBestReading(readings: TextRow[]): TextRow {
  const countVotes = ({ text }: TextRow) =>
    readings.reduce((sum, other) => sum + (other.text === text ? other.minConfidence : 0), 0);
  return readings.reduce((best, reading) =>
    countVotes(reading) > countVotes(best) ? reading : best,
  );
}
