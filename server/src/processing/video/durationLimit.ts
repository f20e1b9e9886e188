import { MAX_VIDEO_SECONDS } from '../content.js';
import { ProcessingError } from '../processingError.js';

/** Encoders pad a track by a fraction of a second, which must not put a video over the limit. */
const DURATION_TOLERANCE_SECONDS = 1;
/** Decoding stops just past the limit, which is enough to reject the video. */
export const MAX_DECODED_SECONDS = MAX_VIDEO_SECONDS + 5;

const BASE_TIMEOUT_SECONDS = 15 * 60;
/** A loaded machine may read a stream at a third of real time. */
const TIMEOUT_SECONDS_PER_VIDEO_SECOND = 3;

/** Bounds how long a stuck decoder or model holds up the queue. */
export function getReadTimeoutMs(durationSeconds = MAX_VIDEO_SECONDS): number {
  return (BASE_TIMEOUT_SECONDS + TIMEOUT_SECONDS_PER_VIDEO_SECOND * durationSeconds) * 1000;
}

/** Also called after decoding, because a container's duration can be missing or false. */
export function assertDurationWithinLimit(durationSeconds: number): void {
  if (durationSeconds > MAX_VIDEO_SECONDS + DURATION_TOLERANCE_SECONDS) {
    throw new ProcessingError(
      'too_large',
      `Video duration ${durationSeconds} s exceeds MAX_VIDEO_SECONDS ${MAX_VIDEO_SECONDS}`,
    );
  }
}
