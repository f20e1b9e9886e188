import { decodeHTMLStrict } from 'entities';
import { z } from 'zod';
import type { PostDetails } from '../postDetails.js';
import { parseJson } from './parseJson.js';

const SHORT_URL_PATTERN = /https?:\/\/t\.co\/\w+/g;

const entitiesSchema = z.object({
  urls: z.array(z.object({ url: z.string(), expanded_url: z.string().optional() })).default([]),
});
const mediaSchema = z
  .array(z.object({ type: z.string(), url: z.string().optional(), media_url_https: z.string() }))
  .default([]);
const userSchema = z.object({ name: z.string().optional(), screen_name: z.string().optional() });

/** The form of a post in the syndication API, to which the GraphQL form is converted. */
const postSchema = z.object({
  id_str: z.string(),
  text: z.string(),
  user: userSchema.optional(),
  entities: entitiesSchema.optional(),
  mediaDetails: mediaSchema,
});
type XPost = z.infer<typeof postSchema> & { quoted_tweet?: XPost };

const syndicationSchema = postSchema.extend({
  quoted_tweet: postSchema.optional().catch(undefined),
});

const graphQlPostSchema = z.object({
  rest_id: z.string(),
  legacy: z.object({
    full_text: z.string(),
    entities: entitiesSchema.optional(),
    extended_entities: z.object({ media: mediaSchema }).optional(),
  }),
  core: z
    .object({
      user_results: z.object({
        result: z.object({ core: userSchema.optional(), legacy: userSchema.optional() }),
      }),
    })
    .optional()
    .catch(undefined),
  note_tweet: z
    .object({
      note_tweet_results: z.object({
        result: z.object({ text: z.string(), entity_set: entitiesSchema.optional() }),
      }),
    })
    .optional()
    .catch(undefined),
});

/** A post with limited visibility is nested one level deeper, under `tweet`. */
function buildResultSchema<Output>(schema: z.ZodType<Output>) {
  const nestedSchema = z.object({ tweet: schema }).transform(({ tweet }) => tweet);
  return z.object({ result: z.union([schema, nestedSchema]) }).transform(({ result }) => result);
}

const graphQlSchema = z
  .object({
    data: z.object({
      tweetResult: buildResultSchema(
        graphQlPostSchema.extend({
          quoted_status_result: buildResultSchema(graphQlPostSchema).optional().catch(undefined),
        }),
      ),
    }),
  })
  .transform(({ data: { tweetResult } }): XPost => {
    const quotedPost = tweetResult.quoted_status_result;
    return {
      ...convertGraphQlPost(tweetResult),
      quoted_tweet: quotedPost && convertGraphQlPost(quotedPost),
    };
  });

const responseSchema = z.union([graphQlSchema, syndicationSchema]);

/**
 * Reads an API response for the post `postId`. yt-dlp reports no photos, replaces line breaks,
 * truncates long posts, and reports the target of a link instead of the post that holds it.
 */
export function parseXResponse(body: string, postId: string): PostDetails | undefined {
  const post = parseJson<XPost>(body, responseSchema);
  if (post?.id_str !== postId) return undefined;
  const quotedPost = post.quoted_tweet;
  return {
    author: post.user?.name || post.user?.screen_name,
    caption: [formatText(post), quotedPost && formatQuote(quotedPost)].filter(Boolean).join('\n\n'),
    imageUrls: [...post.mediaDetails, ...(quotedPost?.mediaDetails ?? [])]
      .filter(({ type }) => type === 'photo')
      // Without `name`, the media host serves a reduced size in which small text is unreadable.
      .map((photo) => `${photo.media_url_https}?name=large`),
  };
}

function convertGraphQlPost(post: z.infer<typeof graphQlPostSchema>): XPost {
  const longPost = post.note_tweet?.note_tweet_results.result;
  const user = post.core?.user_results.result;
  return {
    id_str: post.rest_id,
    text: longPost?.text ?? post.legacy.full_text,
    user: { ...user?.legacy, ...user?.core },
    entities: longPost?.entity_set ?? post.legacy.entities,
    mediaDetails: post.legacy.extended_entities?.media ?? [],
  };
}

/** Expands the post's t.co links and removes those that stand for its own media. */
function formatText({ text, entities, mediaDetails }: XPost): string {
  const replacements = new Map([
    ...(entities?.urls ?? []).map(({ url, expanded_url }) => [url, expanded_url] as const),
    ...mediaDetails.map(({ url }) => [url, ''] as const),
  ]);
  return decodeHTMLStrict(text)
    .replace(SHORT_URL_PATTERN, (url) => replacements.get(url) ?? url)
    .trim();
}

function formatQuote(post: XPost): string {
  const text = formatText(post);
  return text && post.user?.screen_name ? `@${post.user.screen_name}: ${text}` : text;
}
