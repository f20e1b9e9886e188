import type { WorkerConfig } from '../config.js';
import type { Resources } from '../openResources.js';
import type { FetchPolicy } from './download/fetchPolicy.js';
import { createPageReader, type PageReader } from './pages/pageReader.js';
import { createPostReader, isYtDlpInstalled, type PostReader } from './posts/postReader.js';
import { createTextAnalyzer, type TextAnalyzer } from './summary/textAnalyzer.js';
import {
  createMediaReader,
  findMissingMediaTools,
  type MediaReader,
  type MediaReaderOptions,
} from './video/mediaReader.js';

export interface Readers {
  pageReader: PageReader;
  postReader: PostReader;
  mediaReader: MediaReader;
  textAnalyzer: TextAnalyzer;
}

function getMediaReaderOptions(config: WorkerConfig): MediaReaderOptions {
  const modelDirectory =
    config.SPEECH_ENGINE === 'whisper'
      ? config.WHISPER_MODEL_DIRECTORY
      : config.POCKETSPHINX_MODEL_DIRECTORY;
  return {
    ffmpegPath: config.FFMPEG_PATH,
    ffprobePath: config.FFPROBE_PATH,
    speech: { engine: config.SPEECH_ENGINE, modelDirectory },
  };
}

/** Names each program and model file that the readers need and cannot find. */
export async function findMissingTools(config: WorkerConfig): Promise<string[]> {
  const [missingTools, hasYtDlp] = await Promise.all([
    findMissingMediaTools(getMediaReaderOptions(config)),
    isYtDlpInstalled(config.YT_DLP_PATH),
  ]);
  return hasYtDlp ? missingTools : [...missingTools, config.YT_DLP_PATH];
}

export function createReaders(
  config: WorkerConfig,
  fetchPolicy: FetchPolicy,
  { httpClient, embedder }: Resources,
): Readers {
  const pageReader = createPageReader(httpClient);
  const ytDlpPath = config.YT_DLP_PATH;
  return {
    pageReader,
    postReader: createPostReader({ ytDlpPath, fetchPolicy, httpClient, pageReader }),
    mediaReader: createMediaReader(getMediaReaderOptions(config)),
    textAnalyzer: createTextAnalyzer(embedder),
  };
}

export async function closeReaders(readers: Readers): Promise<void> {
  const { pageReader, postReader, mediaReader, textAnalyzer } = readers;
  await Promise.all(
    [pageReader, postReader, mediaReader, textAnalyzer].map((reader) => reader.close()),
  );
}
