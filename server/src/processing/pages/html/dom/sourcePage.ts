import { splitMarkupLines } from './markup.js';
import { parseHtml, type ParsedHtml } from './parseHtml.js';
import { collapseWhitespace } from './strings.js';
import { hasType, readEntities, type Entity } from './structuredData.js';

const ARTICLE_TYPE_PATTERN = /(Article|Posting)$/;

/** A parsed HTML page with indexes of its elements, meta tags and structured data. */
export class SourcePage {
  readonly document: Document;
  readonly isTruncated: boolean;
  readonly documentTitle: string;
  private readonly parsedHtml: ParsedHtml;
  private readonly entities: Entity[];
  private readonly baseUrl: string;

  constructor(
    html: string,
    readonly url: string,
  ) {
    this.parsedHtml = parseHtml(html);
    this.document = this.parsedHtml.document;
    this.isTruncated = this.parsedHtml.isTruncated;
    this.documentTitle = collapseWhitespace(this.listElements('title')[0]?.textContent ?? '');
    this.entities = readEntities(this.parsedHtml);
    const base = this.listElements('base').find((element) => element.hasAttribute('href'));
    this.baseUrl = URL.parse(base?.getAttribute('href') ?? '', url)?.href ?? url;
  }

  /** Returns the elements that the page was parsed with. A selector would visit every node. */
  listElements(tagName: string): Element[] {
    return this.parsedHtml.elementsByTag.get(tagName) ?? [];
  }

  /** Returns the raw value of the first of `names` that the page declares. */
  getMetaValue(...names: string[]): string | undefined {
    return names.map((name) => this.parsedHtml.metaValues.get(name)).find(Boolean);
  }

  /** As `getMetaValue`, without markup and on one line. */
  getMetaText(...names: string[]): string | undefined {
    return splitMarkupLines(this.getMetaValue(...names) ?? '').join(' ') || undefined;
  }

  findEntities(typePattern: RegExp): Entity[] {
    return this.entities.filter((entity) => hasType(entity, typePattern));
  }

  get articleEntity(): Entity | undefined {
    return this.findEntities(ARTICLE_TYPE_PATTERN)[0];
  }

  get openGraphType(): string {
    return this.getMetaValue('og:type')?.toLowerCase() ?? '';
  }

  get isDeclaredArticle(): boolean {
    return this.openGraphType === 'article' || this.articleEntity !== undefined;
  }

  /** Returns an absolute http or https URL, or undefined for any other value. */
  resolveUrl(value: unknown): string | undefined {
    const url = typeof value === 'string' && value.trim() ? URL.parse(value, this.baseUrl) : null;
    return url && /^https?:$/.test(url.protocol) ? url.href : undefined;
  }
}
