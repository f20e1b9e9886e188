/** A `<` in a quoted attribute value, a title or a text area is text and opens no tag. */
const LITERAL_TEXT = String.raw`="[^"<]*<[^"]*"(?=[\s/>])|='[^'<]*<[^']*'(?=[\s/>])|<(title|textarea)(?=[\s>])[^<>]*(?<!/)>[^]*?(?:</\2|$)`;
const COMMENT = String.raw`<!--(?:-?>|[^]*?(?:--!?>|$))`;
/** An HTML parser reads the rest of the page as the content of XHTML's `<script/>`. */
const SELF_CLOSED_TAG = String.raw`<(?:script|style|title)(?=[\s/])[^<>]*(?<=/)>`;
const CODE_ELEMENT = String.raw`<(script|style)(?=[\s>])([^<>]*)>([^]*?)(?:</\3\s*>|$)`;
const DATA_URI_PAYLOAD = String.raw`;base64,[\w+/=]{100}[\w+/=]*`;
const NON_CONTENT_PATTERN = new RegExp(
  [`(${LITERAL_TEXT})`, COMMENT, SELF_CLOSED_TAG, CODE_ELEMENT, DATA_URI_PAYLOAD].join('|'),
  'gi',
);
const JSON_LD_TYPE_PATTERN = /ld(\+|&#x2b;|&#43;)json/i;

const LONG_TAG_PATTERN = /<[a-z][^<>]{40}[^<>]*/g;
const UNUSED_ATTRIBUTE_PATTERN =
  /\s(?:data-(?!src=)[\w-]+|aria-(?!hidden|modal)\w+|on[a-z]+|srcset|sizes|alt|title|target|d|points)="[^"]*"(?=[\s/]|$)/g;
/** Readability tells links apart only by whether they name a fragment or a script. */
const LINK_TARGET_PATTERN = /(?<=\shref=")(?!#|javascript:)[^"]*/;

interface StrippedMarkup {
  markup: string;
  /** The content of each JSON-LD script. */
  jsonLdSources: string[];
}

function stripAttributes(tag: string): string {
  const strippedTag = tag.replace(UNUSED_ATTRIBUTE_PATTERN, '');
  return tag.startsWith('<a ') ? strippedTag.replace(LINK_TARGET_PATTERN, '') : strippedTag;
}

/**
 * Drops comments, styles, scripts, data URIs and unused attributes. They are most of a page's
 * bytes, and a pattern skips them many times faster than the HTML parser reads them.
 */
export function stripMarkup(html: string): StrippedMarkup {
  const jsonLdSources: string[] = [];
  const markup = html
    .replaceAll('\0', '')
    .replace(
      NON_CONTENT_PATTERN,
      (_match, ...[literalText = '', , , attributes = '', code = '']: (string | undefined)[]) => {
        if (JSON_LD_TYPE_PATTERN.test(attributes)) jsonLdSources.push(code);
        return literalText;
      },
    )
    .replace(LONG_TAG_PATTERN, stripAttributes);
  return { markup, jsonLdSources };
}
