import { LINE_KINDS, lineDetails, lineSpot } from '../../../domain/switching/lines.js';
import { drawHeading, drawParagraph, drawTable, renderPdf } from '../pdf.js';

const MARKS = { done: 'Done', missed: 'Missed' };

const COLUMNS = [
  { header: 'Do', share: 1, value: (line) => LINE_KINDS[line.kind].label.toUpperCase() },
  { header: 'Car', share: 1.8, value: (line) => line.carNumber },
  { header: 'Spot', share: 1.8, value: lineSpot },
  { header: 'Load, type and hazmat', share: 3.6, value: lineDetails },
  { header: 'Done', share: 0.9, value: (line) => MARKS[line.outcome] ?? (LINE_KINDS[line.kind].ticked ? '☐' : '') },
];

/** `wording` comes from `listWording`. */
export const switchListPdf = ({ title, place, railroad, note, flags, sections }) =>
  renderPdf({ title, footer: `${place}. ${title}` }, async (doc) => {
    drawHeading(doc, title);
    for (const text of [place, railroad, note].filter(Boolean)) drawParagraph(doc, text, { size: 11 });
    for (const flag of flags) drawParagraph(doc, flag, { size: 11, bold: true });
    doc.moveDown(0.5);
    for (const section of sections) {
      drawHeading(doc, section.title, { level: 2 });
      await drawTable(doc, COLUMNS, section.lines, { size: 10 });
    }
  });
