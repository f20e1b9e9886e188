import { z } from 'zod';
import type { PostDetails } from '../postDetails.js';
import { parseJson } from './parseJson.js';

const slideSchema = z.object({ display_url: z.string(), is_video: z.boolean().nullish() });

const responseSchema = z.object({
  data: z.object({
    xdt_shortcode_media: slideSchema.extend({
      owner: z.object({ full_name: z.string().nullish(), username: z.string() }).nullish(),
      edge_media_to_caption: z
        .object({ edges: z.array(z.object({ node: z.object({ text: z.string() }) })) })
        .nullish(),
      edge_sidecar_to_children: z
        .object({ edges: z.array(z.object({ node: slideSchema })) })
        .nullish(),
    }),
  }),
});

/**
 * Reads the GraphQL response that yt-dlp requested before version 2026.07.04. Those versions
 * report no photos; later ones report each photo as an entry with a thumbnail.
 */
export function parseInstagramResponse(body: string): PostDetails | undefined {
  const media = parseJson(body, responseSchema)?.data.xdt_shortcode_media;
  if (!media) return undefined;
  const slides = media.edge_sidecar_to_children?.edges.map(({ node }) => node) ?? [media];
  return {
    author: media.owner?.full_name || media.owner?.username,
    caption: media.edge_media_to_caption?.edges[0]?.node.text,
    imageUrls: slides.filter((slide) => !slide.is_video).map((slide) => slide.display_url),
  };
}
