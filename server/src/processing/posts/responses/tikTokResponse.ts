import { z } from 'zod';
import type { PostDetails } from '../postDetails.js';
import { parseJson } from './parseJson.js';

const PAGE_DATA_PATTERN = /\bid="__UNIVERSAL_DATA_FOR_REHYDRATION__"[^>]*>(.*?)<\/script>/s;
const MACHINE_TRANSLATION_SOURCE = 'MT';

const itemSchema = z.object({
  imagePost: z
    .object({
      title: z.string().optional(),
      images: z.array(z.object({ imageURL: z.object({ urlList: z.array(z.string()) }) })),
    })
    .nullish(),
  video: z
    .object({
      subtitleInfos: z
        .array(z.object({ LanguageCodeName: z.string(), Source: z.string().optional() }))
        .nullish(),
    })
    .nullish(),
});

const pageDataSchema = z.object({
  __DEFAULT_SCOPE__: z.object({
    'webapp.video-detail': z.object({ itemInfo: z.object({ itemStruct: itemSchema }) }),
  }),
});

/** Reads a post's page for its photos, their title and the origin of each subtitle track. */
export function parseTikTokResponse(body: string): PostDetails | undefined {
  const pageData = parseJson(PAGE_DATA_PATTERN.exec(body)?.[1] ?? '', pageDataSchema);
  if (!pageData) return undefined;
  const { imagePost, video } =
    pageData.__DEFAULT_SCOPE__['webapp.video-detail'].itemInfo.itemStruct;
  return {
    title: imagePost?.title,
    // Each `urlList` holds mirrors of one photo.
    imageUrls: imagePost?.images.flatMap(({ imageURL }) => imageURL.urlList.slice(0, 1)),
    spokenLanguages: video?.subtitleInfos
      ?.filter((track) => track.Source !== MACHINE_TRANSLATION_SOURCE)
      .map((track) => track.LanguageCodeName),
  };
}
