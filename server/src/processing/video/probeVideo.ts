import { execa } from 'execa';
import { z } from 'zod';
import { assertDurationWithinLimit } from './durationLimit.js';
import { buildInputArguments, createUnreadableMediaError } from './ffmpeg.js';

const PROBE_TIMEOUT_MS = 30_000;

const streamSchema = z.object({
  index: z.number(),
  codec_type: z.string().optional(),
  codec_name: z.string().optional(),
  width: z.number().default(0),
  height: z.number().default(0),
  sample_aspect_ratio: z.string().default('1:1'),
  disposition: z.object({ default: z.number(), attached_pic: z.number() }),
  side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
});
const probeSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({ duration: z.coerce.number().optional() }),
});

export interface VideoStream {
  index: number;
  /** The size as a player shows it, after rotation metadata and the pixel aspect ratio. */
  width: number;
  height: number;
}

interface VideoStreams {
  videoStream?: VideoStream;
  audioStreamIndex?: number;
  /** As the container states it. */
  durationSeconds?: number;
}

/** Selects the streams that a player would play. At least one of them is present. */
export async function probeVideo(
  ffprobePath: string,
  path: string,
  signal: AbortSignal,
): Promise<VideoStreams> {
  const result = await execa(
    ffprobePath,
    ['-v', 'error', '-of', 'json', '-show_format', '-show_streams', ...buildInputArguments(path)],
    { cancelSignal: signal, timeout: PROBE_TIMEOUT_MS, killSignal: 'SIGKILL', reject: false },
  );
  signal.throwIfAborted();
  if (result.exitCode === undefined) throw new Error(result.shortMessage);
  if (result.failed) throw createUnreadableMediaError(result.stderr);

  const { streams, format } = probeSchema.parse(JSON.parse(result.stdout));
  assertDurationWithinLimit(format.duration ?? 0);

  const decodableStreams = streams
    .filter((stream) => stream.codec_name && !stream.disposition.attached_pic)
    .sort((first, second) => second.disposition.default - first.disposition.default);
  const video = decodableStreams.find(({ codec_type, width }) => codec_type === 'video' && width);
  const audio = decodableStreams.find(({ codec_type }) => codec_type === 'audio');
  if (!video && !audio) throw createUnreadableMediaError('no video or audio stream');
  return {
    videoStream: video && toVideoStream(video),
    audioStreamIndex: audio?.index,
    durationSeconds: format.duration,
  };
}

function toVideoStream(stream: z.infer<typeof streamSchema>): VideoStream {
  const [pixelWidth, pixelHeight] = stream.sample_aspect_ratio.split(':').map(Number);
  const width =
    pixelWidth && pixelHeight ? (stream.width * pixelWidth) / pixelHeight : stream.width;
  const isSideways = stream.side_data_list.some(
    ({ rotation = 0 }) => Math.abs(rotation) % 180 === 90,
  );
  return isSideways
    ? { index: stream.index, width: stream.height, height: width }
    : { index: stream.index, width, height: stream.height };
}
