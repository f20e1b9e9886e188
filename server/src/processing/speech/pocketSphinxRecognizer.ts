import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import type { SpeechRecognizer } from './speechRecognizer.js';

export const POCKETSPHINX_PROGRAM = 'pocketsphinx_batch';

/** Segments hold no silence to remove, and a narrower search is faster at about equal accuracy. */
const SEARCH_ARGUMENTS = [
  ['-remove_silence', 'no'],
  ['-maxhmmpf', '3000'],
  ['-maxwpf', '10'],
  ['-pl_weight', '4'],
  ['-fwdflat', 'no'],
].flat();
const MAX_INT16 = 32_767;
/** Each hypothesis line ends with "(<segment name> <score>)". */
const HYPOTHESIS_SUFFIX = /\s*\([^()]*\)$/;

export function getPocketSphinxModelPaths(modelDirectory: string) {
  return {
    acousticModel: join(modelDirectory, 'en-us'),
    languageModel: join(modelDirectory, 'en-us.lm.bin'),
    dictionary: join(modelDirectory, 'cmudict-en-us.dict'),
  };
}

/** Decodes all segments of a video in one process, so that the model loads once. */
export function createPocketSphinxRecognizer(modelDirectory: string): SpeechRecognizer {
  const { acousticModel, languageModel, dictionary } = getPocketSphinxModelPaths(modelDirectory);

  return {
    async transcribeSegments(segments, workingDirectory) {
      const directory = await mkdtemp(join(workingDirectory, 'speech-'));
      const controlPath = join(directory, 'segments.txt');
      const hypothesisPath = join(directory, 'hypotheses.txt');
      try {
        const segmentNames: string[] = [];
        for await (const samples of segments) {
          const name = `segment-${segmentNames.length}`;
          await writeFile(join(directory, `${name}.raw`), toInt16Samples(samples));
          segmentNames.push(name);
        }
        if (segmentNames.length === 0) return [];

        await writeFile(controlPath, segmentNames.map((name) => `${name}\n`).join(''));
        await execa(
          POCKETSPHINX_PROGRAM,
          [
            ['-hmm', acousticModel, '-lm', languageModel, '-dict', dictionary],
            ['-adcin', 'yes', '-cepdir', directory, '-cepext', '.raw'],
            ['-ctl', controlPath, '-hyp', hypothesisPath],
            SEARCH_ARGUMENTS,
          ].flat(),
          { killSignal: 'SIGKILL' },
        );
        const hypotheses = await readFile(hypothesisPath, 'utf8');
        return hypotheses.trimEnd().split('\n').map(toSentence);
      } finally {
        await rm(directory, { recursive: true, force: true });
      }
    },
  };
}

function toInt16Samples(samples: Float32Array): Int16Array {
  return new Int16Array(samples.map((sample) => Math.max(-1, Math.min(1, sample)) * MAX_INT16));
}

/** PocketSphinx writes lower case without punctuation; a pause is the only sentence boundary. */
function toSentence(hypothesis: string): string {
  const words = hypothesis.replace(HYPOTHESIS_SUFFIX, '').replaceAll(/\bi\b/g, 'I');
  return words && `${words.charAt(0).toUpperCase()}${words.slice(1).replace(/\.$/, '')}.`;
}
