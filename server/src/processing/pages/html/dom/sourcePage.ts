import { splitMarkupLines } from './markup.js';
import { parseHtml } from './parseHtml.js';
import { collapseWhitespace } from './strings.js';
import { hasType, readEntities, type Entity } from './structuredData.js';

const ARTICLE_TYPE_PATTERN = /(Article|Posting)$/;

/** A parsed HTML page with indexes of its meta tags and structured data. */
export class SourcePage {
  readonly document: Document;
  /** True when the markup exceeds a parsing limit, so that `document` holds only its start. */
  readonly isTruncated: boolean;
  readonly documentTitle: string;
  private readonly entities: Entity[];
  private readonly metaValues = new Map<string, string>();
  private readonly baseUrl: string;

  constructor(
    html: string,
    readonly url: string,
  ) {
    ({ document: this.document, isTruncated: this.isTruncated } = parseHtml(html));
    this.documentTitle = collapseWhitespace(
      this.document.querySelector('title')?.textContent ?? '',
    );
    this.entities = readEntities(this.document);
    const baseHref = this.document.querySelector('base[href]')?.getAttribute('href');
    this.baseUrl = URL.parse(baseHref ?? '', url)?.href ?? url;
    for (const meta of this.document.querySelectorAll('meta')) {
      const content = meta.getAttribute('content')?.trim();
      for (const attribute of ['property', 'name', 'http-equiv']) {
        const name = meta.getAttribute(attribute)?.toLowerCase();
        if (name && content && !this.metaValues.has(name)) this.metaValues.set(name, content);
      }
    }
  }

  /** Returns the raw value of the first of `names` that the page declares. */
  getMetaValue(...names: string[]): string | undefined {
    return names.map((name) => this.metaValues.get(name)).find(Boolean);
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
