import { randomBytes } from 'node:crypto';

const IMAGE_WIDTH = 512;
const FIRST_PAGE_OBJECT = 4;
const OBJECTS_PER_PAGE = 3;

export const PDF_LINK_URL = 'https://example.org/rota';

function buildStream(dictionary: string, data: string): string {
  return `<< ${dictionary} /Length ${data.length} >>\nstream\n${data}\nendstream`;
}

function buildPageObjects(pageIndex: number, imageHeight: number): string[] {
  const objectNumber = FIRST_PAGE_OBJECT + pageIndex * OBJECTS_PER_PAGE;
  const link = `/Subtype /Link /Rect [56 740 300 790] /A << /S /URI /URI (${PDF_LINK_URL}) >>`;
  return [
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents ${objectNumber + 1} 0 R
      /Resources << /Font << /F 3 0 R >> /XObject << /I ${objectNumber + 2} 0 R >> >>
      /Annots [<< ${link} >>] >>`,
    buildStream(
      '',
      `BT /F 28 Tf 56 750 Td (Notices ${pageIndex + 1}) Tj ET 483 0 0 600 56 100 cm /I Do`,
    ),
    buildStream(
      `/Subtype /Image /Width ${IMAGE_WIDTH} /Height ${imageHeight}
        /ColorSpace /DeviceRGB /BitsPerComponent 8`,
      randomBytes(IMAGE_WIDTH * imageHeight * 3).toString('latin1'),
    ),
  ];
}

/** Returns a PDF of just under `maxBytes`. Page N has the linked heading "Notices N" and a picture. */
export function buildPdf(pageCount: number, maxBytes: number): Buffer {
  const imageHeight = Math.floor(maxBytes / pageCount / (IMAGE_WIDTH * 3)) - 1;
  const pageIndexes = Array.from({ length: pageCount }, (_, index) => index);
  const kids = pageIndexes.map((index) => `${FIRST_PAGE_OBJECT + index * OBJECTS_PER_PAGE} 0 R`);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pageCount} /Kids [${kids.join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...pageIndexes.flatMap((index) => buildPageObjects(index, imageHeight)),
  ];

  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}`;
  return Buffer.from(`${body}${table}${trailer}\n%%EOF\n`, 'latin1');
}
