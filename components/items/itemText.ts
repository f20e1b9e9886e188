import type { ItemSummary } from '../../services/api/types';
import { formatUrl, getHostname } from '../../utils/links';
import { SOURCE_STYLES } from './sources';

/** Returns the hostname of a web page. For a post, returns its author or else the platform's name. */
export function formatSource({ source, url, author }: ItemSummary): string {
  return source === 'web' ? getHostname(url) : (author ?? SOURCE_STYLES[source].label);
}

/** Returns the platform's name, or what kind of web link the item is. */
export function formatItemType({ source, kind }: ItemSummary): string {
  return source === 'web' && kind === 'video' ? 'Video' : SOURCE_STYLES[source].label;
}

/** An unprocessed link is titled with its hostname, and its path tells more than that. */
export function formatTitle({ title, url }: ItemSummary): string {
  return title === getHostname(url) ? formatUrl(url) : title;
}
