import type { LinkContent } from '../content.js';
import type { PostDetails } from './postDetails.js';

const COUNTS = String.raw`(?:[\d.,]+[KMB]? (?:likes?|comments?)[,.]? (?:- )?){0,2}`;
/** A truncated caption has no closing quotation mark. */
const QUOTED_CAPTION = String.raw`["“](?<caption>.*(?:…|\.{3})$|.*(?=["”]))`;

/** The sentences in which the platforms embed a caption. */
const FRAMED_CAPTION_PATTERNS = [
  String.raw`^${COUNTS}(?<author>[\w.]+) on \w+ \d{1,2}, \d{4}: ${QUOTED_CAPTION}`,
  String.raw`^${COUNTS}TikTok (?:video|photo) from (?<author>.+?) \(@[\w.]+\): ${QUOTED_CAPTION}`,
  String.raw`^${COUNTS}(?<author>.+?)(?: \(@[\w.]+\))? on (?:Instagram|TikTok|X|Twitter): ${QUOTED_CAPTION}`,
  String.raw`^(?=\d)${COUNTS}${QUOTED_CAPTION}`,
].map((pattern) => new RegExp(pattern, 'is'));

/** Titles that name only the author, on pages whose description is the plain caption. */
const AUTHOR_TITLE_PATTERN = /^(.+?)(?: \(@\w+\))? on (?:TikTok|X|Twitter)$/;
const FRAME_WITHOUT_CAPTION_PATTERN = /^[\d.,]+[KMB]? likes?\b|^TikTok (?:video|photo) from /i;

/**
 * Reads a post's author and caption from its page's title and description. Only known forms are
 * accepted, so the text of a login page or a platform's slogan is never taken for a caption.
 */
export function parsePostMetadata({
  title = '',
  description = '',
}: Pick<LinkContent, 'title' | 'description'>): PostDetails | undefined {
  const titleAuthor = AUTHOR_TITLE_PATTERN.exec(title)?.[1];
  const matches = [title, description].flatMap((text) => matchFramedCaption(text) ?? []);
  // Either text may be truncated.
  const [longestMatch] = matches.toSorted((a, b) => b.caption.length - a.caption.length);
  if (longestMatch) {
    return { author: titleAuthor ?? matches[0]?.author, caption: longestMatch.caption };
  }

  if (!titleAuthor || !description || FRAME_WITHOUT_CAPTION_PATTERN.test(description)) {
    return undefined;
  }
  return { author: titleAuthor, caption: description };
}

function matchFramedCaption(text: string): { author?: string; caption: string } | undefined {
  const groups = FRAMED_CAPTION_PATTERNS.map((pattern) => pattern.exec(text)?.groups).find(Boolean);
  const caption = groups?.caption?.trim();
  return caption ? { author: groups?.author, caption } : undefined;
}
