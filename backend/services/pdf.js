import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import PDFDocument from 'pdfkit';

export const PDF_CONTENT_TYPE = 'application/pdf';

// PDF's built-in fonts stop at Western European letters, so "Łódź" needs an embedded one.
const { resolve } = createRequire(import.meta.url);
const REGULAR = resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf');
const BOLD = resolve('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf');

const INK = { brand: '#0F3D26', text: '#0F172A', muted: '#475569', rule: '#CBD5E1', band: '#F1F5F9' };
const MARGIN = 48;
const CELL_PADDING = 5;

const contentWidth = (doc) => doc.page.width - 2 * MARGIN;

function useStyle(doc, { size = 10, bold = false, color = INK.text } = {}) {
  return doc
    .font(bold ? BOLD : REGULAR)
    .fontSize(size)
    .fillColor(color);
}

function numberPages(doc, footer) {
  const { count } = doc.bufferedPageRange();
  for (let page = 0; page < count; page += 1) {
    doc.switchToPage(page);
    // Text inside the bottom margin would otherwise start a new page.
    doc.page.margins.bottom = 0;
    const top = doc.page.height - MARGIN + 14;
    const width = contentWidth(doc);
    useStyle(doc, { size: 8, color: INK.muted })
      .text(footer, MARGIN, top, { width: width - 100, height: 10, ellipsis: true })
      .text(`Page ${page + 1} of ${count}`, MARGIN, top, { width, align: 'right' });
  }
}

/** Gives the bytes of a Letter-size PDF. `draw(doc)` fills it, with the helpers below or with pdfkit itself. */
export async function renderPdf({ title, footer = title, layout = 'portrait' }, draw) {
  const doc = new PDFDocument({
    size: 'LETTER',
    layout,
    margin: MARGIN,
    font: REGULAR,
    bufferPages: true,
    info: { Title: title },
  });
  await draw(doc);
  numberPages(doc, footer);
  doc.end();
  return buffer(doc);
}

/** Level 1 is the document's title, level 2 a section. A heading never ends a page. */
export function drawHeading(doc, text, { level = 1 } = {}) {
  if (doc.y > doc.page.maxY() - 80) doc.addPage();
  useStyle(doc, { size: level === 1 ? 20 : 12, bold: true, color: INK.brand })
    .text(text, MARGIN, doc.y, { width: contentWidth(doc) })
    .moveDown(0.3);
}

export function drawParagraph(doc, text, { size, bold, muted = false, align, gap = 6 } = {}) {
  useStyle(doc, { size, bold, color: muted ? INK.muted : INK.text });
  doc.text(text, MARGIN, doc.y, { width: contentWidth(doc), align });
  doc.y += gap;
}

/**
 * A table whose header repeats on each page and whose rows are never cut in two. Await it: a long one lets the server
 * answer other requests between pages. `columns` is a list of `{ header, value(row), share, align }`, where `share`
 * is the column's relative width.
 */
export async function drawTable(doc, columns, rows, { size = 9 } = {}) {
  const pointsPerShare = contentWidth(doc) / columns.reduce((sum, { share = 1 }) => sum + share, 0);
  const boxes = columns.map(({ share = 1, align }) => ({ width: share * pointsPerShare - 2 * CELL_PADDING, align }));

  function measure(cells, bold) {
    useStyle(doc, { size, bold });
    const heights = cells.map((cell, index) => doc.heightOfString(cell || ' ', boxes[index]));
    return { cells, bold, height: Math.max(...heights) + 2 * CELL_PADDING };
  }

  function drawRow({ cells, bold, height }) {
    const top = doc.y;
    if (bold) doc.rect(MARGIN, top, contentWidth(doc), height).fill(INK.band);
    useStyle(doc, { size, bold });
    let left = MARGIN;
    cells.forEach((cell, index) => {
      doc.text(cell, left + CELL_PADDING, top + CELL_PADDING, boxes[index]);
      left += boxes[index].width + 2 * CELL_PADDING;
    });
    doc.y = top + height;
    doc.moveTo(MARGIN, doc.y).lineTo(left, doc.y).lineWidth(0.5).stroke(INK.rule);
  }

  const titles = columns.map(({ header }) => header);
  const header = measure(titles, true);
  if (doc.y + 3 * header.height > doc.page.maxY()) doc.addPage();
  drawRow(header);
  for (const source of rows) {
    const cells = columns.map(({ value }) => String(value(source) ?? ''));
    const row = measure(cells, false);
    if (doc.y + row.height > doc.page.maxY()) {
      await letOthersRun();
      doc.addPage();
      drawRow(header);
    }
    drawRow(row);
  }
  doc.x = MARGIN;
  doc.y += 12;
}
