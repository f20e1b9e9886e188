/** Parameters that identify a campaign or a click on every site. */
const TRACKING_PARAMETER_PATTERN = new RegExp(
  `^(?:${[
    '(?:utm|mtm|hsa)_\\w+',
    'pk_(?:campaign|source|medium|kwd|keyword|content|cid)',
    '(?:fb|g|d|tw|tt|y)clid',
    'msclkid|gclsrc|gbraid|wbraid|gad_source|gad_campaignid|srsltid|_ga|_gl',
    'igsh|igshid|mibextid|epik|li_fat_id|ref_src|ref_url',
    'mc_cid|mc_eid|mkt_tok|_hsenc|_hsmi|vero_id|oly_anon_id|oly_enc_id|ck_subscriber_id',
  ].join('|')})$`,
  'i',
);

/** Parameters that track a share on these hosts, but may select content on others. */
const HOST_TRACKING_PARAMETERS = new Map(
  Object.entries({
    'www.instagram.com': ['hl', 'img_index'],
    'www.tiktok.com': [
      '_d',
      '_r',
      '_t',
      'is_from_webapp',
      'preview_pb',
      'sender_device',
      'share_app_name',
      'share_iid',
      'source',
      'timestamp',
      'u_code',
      'user_id',
    ],
    'x.com': ['cn', 's', 'src', 't'],
    'www.youtube.com': ['feature', 'si'],
    'youtube.com': ['feature', 'si'],
    'youtu.be': ['feature', 'si'],
    'open.spotify.com': ['si'],
  }),
);

const ROUTE_FRAGMENT_PATTERN = /^#[/!]/;

/** Returns `url` without tracking parameters, and without its fragment unless that is a route. */
export function canonicalizeUrl(url: URL): string {
  // URLSearchParams would re-encode the remaining parameters and could merge distinct queries.
  const query = url.search
    .slice(1)
    .split('&')
    .filter((pair) => pair !== '' && !isTrackingParameter(pair.replace(/=.*/, ''), url.host))
    .join('&');
  const fragment = ROUTE_FRAGMENT_PATTERN.test(url.hash) ? url.hash : '';
  const resource = url.pathname + (query && `?${query}`) + fragment;
  return url.origin + resource.replace(/%[\da-f]{2}/gi, (escape) => escape.toUpperCase());
}

function isTrackingParameter(name: string, host: string): boolean {
  return (
    TRACKING_PARAMETER_PATTERN.test(name) ||
    (HOST_TRACKING_PARAMETERS.get(host)?.includes(name) ?? false)
  );
}
