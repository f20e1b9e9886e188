// Builders of platform responses, modelled on the fields that yt-dlp's extractors read.

export interface Slide {
  imageUrl: string;
  videoUrl?: string;
  dashManifest?: string;
}

const INSTAGRAM_USER = { username: 'home.cook', full_name: 'Home Cook' };

/** The GraphQL response that yt-dlp reads before version 2026.07.04. */
export function buildLegacyInstagramResponse(caption: string, slides: Slide[]) {
  const nodes = slides.map(({ imageUrl, videoUrl, dashManifest }, index) => ({
    id: String(index + 1),
    is_video: Boolean(videoUrl),
    display_url: imageUrl,
    video_url: videoUrl,
    dash_info: { video_dash_manifest: dashManifest },
  }));
  const media = {
    ...(nodes.length === 1
      ? nodes[0]
      : {
          ...nodes[0],
          video_url: undefined,
          edge_sidecar_to_children: { edges: nodes.map((node) => ({ node })) },
        }),
    owner: INSTAGRAM_USER,
    edge_media_to_caption: { edges: [{ node: { text: caption } }] },
  };
  return { data: { xdt_shortcode_media: media } };
}

/** The GraphQL response that later versions read, directly or from the post's page. */
export function buildInstagramResponse(caption: string, slides: Slide[]) {
  const items = slides.map(({ imageUrl, videoUrl, dashManifest }, index) => ({
    pk: String(index + 1),
    image_versions2: {
      candidates: [
        { url: imageUrl, width: 1080, height: 1350 },
        { url: `${imageUrl}.small`, width: 150, height: 150 },
      ],
    },
    video_versions: videoUrl && [{ url: videoUrl, type: 101, width: 720, height: 1280 }],
    video_dash_manifest: dashManifest,
  }));
  const product = {
    ...(items.length === 1 ? items[0] : { pk: '100', carousel_media: items }),
    user: INSTAGRAM_USER,
    caption: { text: caption },
  };
  return { data: { xig_polaris_media: { if_not_gated_logged_out: product } } };
}

export function buildInstagramPage(response: object) {
  const cacheEntry = [
    'RelayPrefetchedStreamCache',
    'next',
    [],
    ['q', { __bbox: { result: response } }],
  ];
  const data = {
    require: [['ScheduledServerJS', 'handle', null, [{ __bbox: { require: [cacheEntry] } }]]],
  };
  return `<script type="application/json" data-sjs>${JSON.stringify(data)}</script>`;
}

export function buildTikTokPage(item: object | undefined, statusCode = 0) {
  const itemStruct = item && { author: { uniqueId: 'home.cook', nickname: 'Home Cook' }, ...item };
  const data = {
    __DEFAULT_SCOPE__: { 'webapp.video-detail': { statusCode, itemInfo: { itemStruct } } },
  };
  return `<script id="__UNIVERSAL_DATA_FOR_REHYDRATION__" type="application/json">${JSON.stringify(data)}</script>`;
}

/** `legacy` holds the text and the media; `fields` holds the rest, such as `note_tweet`. */
export function buildXPost(id: string, legacy: object, fields: object = {}) {
  const user = { legacy: { name: 'Home Cook', screen_name: 'home_cook' } };
  return {
    __typename: 'Tweet',
    rest_id: id,
    core: { user_results: { result: user } },
    legacy: { id_str: id, ...legacy },
    ...fields,
  };
}

export function buildXResponse(result: object | undefined) {
  return { data: { tweetResult: { result } } };
}

export function buildXMedia({ imageUrl, videoUrl }: Slide) {
  return {
    id_str: '55',
    type: videoUrl ? 'video' : 'photo',
    url: 'https://t.co/media',
    media_url_https: imageUrl,
    video_info: videoUrl && {
      duration_millis: 1000,
      variants: [{ url: videoUrl, bitrate: 832_000 }],
    },
  };
}
