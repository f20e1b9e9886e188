import { constants, deflateRawSync } from 'node:zlib';

/** Builds a one-page PDF whose content is `stream`, a Latin-1 string. */
function assemblePdf(stream, { title = '', filter = '' }) {
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${stream.length} ${filter} >>\nstream\n${stream}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    `<< /Title (${title}) >>`,
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join('');
  return Buffer.from(`%PDF-1.4\n${body}trailer\n<< /Root 1 0 R /Info 6 0 R >>\n%%EOF`, 'latin1');
}

/** Each line is `[y, text]`, in 12-point type. */
export function buildPdf(lines, title = '') {
  const stream = lines.map(([y, text]) => `BT /F1 12 Tf 72 ${y} Td (${text}) Tj ET`).join('\n');
  return assemblePdf(stream, { title });
}

/** Builds a PDF of about 1 MB whose content inflates to 1 GB. */
export function buildInflatingPdf() {
  const block = deflateRawSync(' '.repeat(1024 * 1024), { finishFlush: constants.Z_FULL_FLUSH });
  const zlibHeader = '\x78\x9c';
  return assemblePdf(zlibHeader + block.toString('latin1').repeat(1024), {
    filter: '/Filter /FlateDecode',
  });
}
