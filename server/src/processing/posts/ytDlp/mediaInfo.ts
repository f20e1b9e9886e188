import { z } from 'zod';

/** Unknown fields are kept, because the download pass reads an entry back. */
const entrySchema = z.looseObject({
  /** Is `url` for a link that yt-dlp has not followed. */
  _type: z.string().nullish(),
  /** An entry with a single format has `url` instead of `formats`. */
  url: z.string().nullish(),
  description: z.string().nullish(),
  uploader: z.string().nullish(),
  channel: z.string().nullish(),
  thumbnail: z.string().nullish(),
  duration: z.number().nullish(),
  is_live: z.boolean().nullish(),
  formats: z.array(z.looseObject({ vcodec: z.string().nullish() })).nullish(),
  subtitles: z
    .record(
      z.string(),
      z.array(z.looseObject({ ext: z.string().nullish(), url: z.string().nullish() })),
    )
    .nullish(),
});

/** The output of `--dump-single-json`. A post with several media lists them in `entries`. */
export const mediaInfoSchema = entrySchema.extend({
  entries: z.array(entrySchema.nullable()).nullish(),
});

export type MediaEntry = z.infer<typeof entrySchema>;
type MediaInfo = z.infer<typeof mediaInfoSchema>;

export function listEntries(info: MediaInfo): MediaEntry[] {
  return info.entries?.filter((entry) => entry !== null) ?? [info];
}

/** False for a photo, whose only format, if any, is its background music. */
export function hasVideo(entry: MediaEntry): boolean {
  if (entry.is_live || entry._type === 'url') return false;
  return entry.formats?.some(({ vcodec }) => vcodec !== 'none') ?? Boolean(entry.url);
}
