import type { ItemSummary, Source } from '../../services/api/types';
import { getHostname } from '../../utils/links';
import type { IconName } from '../ui/Icon';
import { hues, type Hue } from '../ui/theme';

export const SOURCE_STYLES: Record<Source, { label: string; icon: IconName; hue: Hue }> = {
  instagram: { label: 'Instagram', icon: 'logo-instagram', hue: hues.pink },
  tiktok: { label: 'TikTok', icon: 'logo-tiktok', hue: hues.teal },
  x: { label: 'X', icon: 'logo-x', hue: hues.slate },
  web: { label: 'Web page', icon: 'globe-outline', hue: hues.violet },
};

/** Returns the hostname of a web page. For a post, returns its author or else the platform's name. */
export function formatSource({ source, url, author }: ItemSummary): string {
  return source === 'web' ? getHostname(url) : (author ?? SOURCE_STYLES[source].label);
}

/** Returns the platform's name, or what kind of web link the item is. */
export function formatItemType({ source, kind }: ItemSummary): string {
  return source === 'web' && kind === 'video' ? 'Video' : SOURCE_STYLES[source].label;
}

export function formatUrl(url: string): string {
  return url.replace(/^https?:\/\/(?:www\.)?/, '');
}

/** An unprocessed link is titled with its hostname, and its path tells more than that. */
export function formatTitle({ title, url }: ItemSummary): string {
  return title === getHostname(url) ? formatUrl(url) : title;
}
