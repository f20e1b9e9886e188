import { existsSync } from 'node:fs';
import { execa } from 'execa';
import {
  getPocketSphinxModelPaths,
  POCKETSPHINX_PROGRAM,
} from '../speech/pocketSphinxRecognizer.js';
import type { SpeechOptions } from '../speech/speechRecognizer.js';
import { getWhisperModelPaths } from '../speech/whisperModel.js';

export interface MediaReaderOptions {
  ffmpegPath: string;
  ffprobePath: string;
  speech: SpeechOptions;
}

/** Returns the name of each program that cannot be started and the path of each absent model file. */
export async function findMissingMediaTools({
  ffmpegPath,
  ffprobePath,
  speech,
}: MediaReaderOptions): Promise<string[]> {
  const isWhisper = speech.engine === 'whisper';
  const programs = [ffmpegPath, ffprobePath, ...(isWhisper ? [] : [POCKETSPHINX_PROGRAM])];
  const modelPaths = isWhisper
    ? getWhisperModelPaths(speech.modelDirectory)
    : getPocketSphinxModelPaths(speech.modelDirectory);

  const startResults = await Promise.all(programs.map(canStartProgram));
  return [
    ...programs.filter((_program, index) => !startResults[index]),
    ...Object.values(modelPaths).filter((path) => !existsSync(path)),
  ];
}

/** Any exit code counts, because pocketsphinx_batch has no option that exits successfully. */
async function canStartProgram(program: string): Promise<boolean> {
  const { exitCode } = await execa(program, ['-version'], { stdio: 'ignore', reject: false });
  return exitCode !== undefined;
}
