/** Stands for a glyph that may be a quantity or a currency sign and could not be identified. */
export const UNKNOWN_GLYPH = '[?]';

/** Glyphs whose misreading changes a quantity or a price. */
export const SYMBOLS = ['½', '¼', '¾', '⅓', '⅔', '⅛', '€', '£', UNKNOWN_GLYPH];
/** Combining grave, acute, circumflex, tilde, diaeresis and cedilla. */
export const DIACRITICS = ['\u0300', '\u0301', '\u0302', '\u0303', '\u0308', '\u0327'];
export const DEGREE_SIGN = '°';

/** The outputs of the glyph model. The empty string is everything that PP-OCR reads by itself. */
export const GLYPH_CLASSES = ['', ...SYMBOLS, DEGREE_SIGN, ...DIACRITICS];
