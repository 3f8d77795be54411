const STYLE = `
  @page { margin: 48pt }
  body { font: 10pt sans-serif; color: #0F172A }
  h1, h2 { color: #0F3D26; break-after: avoid }
  p, td { white-space: pre-line; overflow-wrap: anywhere }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 9pt }
  tr { break-inside: avoid }
  th { background: #F1F5F9 }
  th, td { padding: 5pt; border-bottom: 0.5pt solid #CBD5E1; text-align: left; vertical-align: top }
  .right { text-align: right }
`;

const escape = (text) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function tableHtml(columns, rows) {
  const shares = columns.reduce((total, { share }) => total + share, 0);
  const heads = columns.map(
    ({ header, share, align = 'left' }) => `<th class="${align}" width="${(100 * share) / shares}%">${header}</th>`,
  );
  const cells = (row) => columns.map(({ name, align = 'left' }) => `<td class="${align}">${escape(row[name])}</td>`);
  const body = rows.map((row) => `<tr>${cells(row).join('')}</tr>`);
  return `<table><thead><tr>${heads.join('')}</tr></thead><tbody>${body.join('')}</tbody></table>`;
}

/** Lays out `invoiceContent` for a phone to print. */
export function invoiceHtml({ title, issuer, facts, columns, sections, total }) {
  return [
    `<!doctype html><html><head><meta charset="utf-8"><title>${escape(title)}</title><style>${STYLE}</style></head>`,
    `<body><h1>${escape(title)}</h1><p><b>${escape(issuer.name)}</b>\n${escape(issuer.address ?? '')}</p>`,
    `<p>${facts.map(({ label, value }) => `${label}: ${escape(value)}`).join('\n')}</p>`,
    ...sections.flatMap((section) => [
      `<h2>${section.title}</h2>`,
      tableHtml(columns, section.rows),
      `<p class="right">${section.subtotal}</p>`,
    ]),
    `<h2 class="right">${escape(total)}</h2></body></html>`,
  ].join('');
}
