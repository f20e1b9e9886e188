export const SAMPLE_RATE_HZ = 16_000;

export interface SpeechOptions {
  engine: 'pocketsphinx' | 'whisper';
  modelDirectory: string;
}

export interface SpeechRecognizer {
  /**
   * Returns the text of each segment. A segment is mono audio at SAMPLE_RATE_HZ with samples from
   * -1 to 1. Temporary files go in `workingDirectory`.
   */
  transcribeSegments(
    segments: AsyncIterable<Float32Array>,
    workingDirectory: string,
  ): Promise<string[]>;
}
