import { groupByKey } from '../groupByKey';
import { flatMapInSteps, mapInSteps } from '../steps';
import { formatMoney, formatRate } from '../units/formatMoney';
import { formatNumber } from '../units/formatNumber';
import { estimateLineCount, PAGE_WIDTH, paginatePieces } from './paginate';
import { METRICS, REPORT_STYLES } from './reportStyles';

// A piece is the unit of page layout: { html, height, keepsWithNext }. A table row also has table,
// the { headHtml } that it shares with the other rows, and repeatedHeight.

const HTML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };
const ROW_SPACING = 2 * METRICS.cellPadding + 1;
const TABLE_HEAD_HEIGHT = METRICS.lineHeight + ROW_SPACING;
const HEADER_SPACING = 27;
const DIGIT_WIDTH_EM = 0.5;
const NUMBER_FORMATTERS = {
  money: formatMoney,
  rate: formatRate,
  quantity: (value) => formatNumber(value, { maxDecimals: 5 }),
};

function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => HTML_ENTITIES[character]);
}

function renderText(tagName, text, className = '') {
  return text ? `<${tagName} class="${className}">${escapeHtml(text)}</${tagName}>` : '';
}

function measureText(text, width) {
  return estimateLineCount(text, width, METRICS.fontSize) * METRICS.lineHeight;
}

function buildHeaderPiece({ title, projectName, dateText, notice, company, figures, currency }) {
  const projectHtml =
    renderText('div', title, 'kind') +
    renderText('h1', projectName) +
    renderText('div', dateText) +
    renderText('div', notice, 'notice');
  const companyHtml =
    renderText('strong', company.name) +
    company.lines.map((line) => renderText('div', line)).join('');
  const figuresHtml = figures
    .map(
      ({ label, amount }) =>
        `<div>${escapeHtml(label)}${renderText('strong', formatMoney(amount, currency))}</div>`,
    )
    .join('');
  const projectHeight =
    estimateLineCount(projectName, PAGE_WIDTH * 0.52, METRICS.projectFontSize) *
      METRICS.projectLineHeight +
    3 * METRICS.lineHeight;
  const companyHeight = [company.name, ...company.lines].reduce(
    (sum, line) => sum + measureText(line, PAGE_WIDTH * 0.4),
    0,
  );
  return {
    html: `<header><div>${projectHtml}</div><div class="company">${companyHtml}</div></header>${figuresHtml && `<div class="figures">${figuresHtml}</div>`}`,
    height:
      HEADER_SPACING +
      Math.max(projectHeight, companyHeight) +
      (figuresHtml ? METRICS.figuresHeight : 0),
  };
}

/** A number never wraps, so one that is too wide for its column gets a smaller font. */
function buildNumberCell(text, width) {
  const fittingFontSize = Math.floor(width / (text.length * DIGIT_WIDTH_EM));
  const style = fittingFontSize < METRICS.fontSize ? ` style="font-size:${fittingFontSize}px"` : '';
  return { html: `<td class="number"${style}>${text}</td>`, height: METRICS.lineHeight };
}

function buildCell(cells, { key, type, widthPct }, currency) {
  const value = cells[key] ?? '';
  const width = (PAGE_WIDTH * widthPct) / 100 - 2 * METRICS.cellPadding;
  if (type)
    return buildNumberCell(value === '' ? '' : NUMBER_FORMATTERS[type](value, currency), width);
  return { html: `<td>${escapeHtml(value)}</td>`, height: measureText(value, width) };
}

/** A note runs below its row, from the second column to the table's edge. */
function buildNote({ note, style = '' }, columns) {
  if (!note) return { html: '', height: 0 };
  return {
    html: `<tr class="note ${style}"><td></td><td colspan="${columns.length - 1}">${escapeHtml(note)}</td></tr>`,
    height:
      estimateLineCount(note, PAGE_WIDTH * 0.88, METRICS.noteFontSize) * METRICS.noteLineHeight,
  };
}

function buildRow(row, columns, currency) {
  if (row.heading) {
    return {
      html: `<tr class="heading"><td colspan="${columns.length}">${escapeHtml(row.heading)}</td></tr>`,
      height: measureText(row.heading, PAGE_WIDTH * 0.9) + ROW_SPACING,
    };
  }
  const cells = columns.map((column) => buildCell(row.cells, column, currency));
  const note = buildNote(row, columns);
  return {
    html: `<tr class="${row.style ?? ''} ${row.note ? 'noted' : ''}">${cells.map(({ html }) => html).join('')}</tr>${note.html}`,
    height: Math.max(...cells.map(({ height }) => height)) + note.height + ROW_SPACING,
  };
}

function listTablePiecesInSteps({ columns: allColumns, rows }, currency) {
  const columns = allColumns.filter(({ widthPct }) => widthPct);
  const headHtml = columns
    .map(
      ({ label, type, widthPct }) =>
        `<th class="${type ? 'number' : ''}" style="width:${widthPct}%">${escapeHtml(label)}</th>`,
    )
    .join('');
  const table = { headHtml };
  return mapInSteps(rows, (row, index) => ({
    ...buildRow(row, columns, currency),
    table,
    repeatedHeight: TABLE_HEAD_HEIGHT,
    keepsWithNext: Boolean(row.heading) || rows[index + 1]?.style === 'total',
  }));
}

function* listBlockPiecesInSteps(block, currency) {
  const titleHeight =
    estimateLineCount(block.title, PAGE_WIDTH * 0.7, METRICS.fontSize) * METRICS.titleLineHeight +
    METRICS.titleSpacing;
  const titlePiece = {
    html: renderText('h2', block.title),
    height: titleHeight + (block.rows ? TABLE_HEAD_HEIGHT : 0),
    keepsWithNext: true,
  };
  if (block.rows) return [titlePiece, ...(yield* listTablePiecesInSteps(block, currency))];
  return [
    titlePiece,
    ...block.lines.map((line) => ({
      html: renderText('p', line),
      height: measureText(line, PAGE_WIDTH * 0.97) + METRICS.cellPadding,
    })),
  ];
}

function renderPieces(pieces) {
  return Array.from(groupByKey(pieces, (piece) => piece.table ?? piece).values(), (group) => {
    const html = group.map((piece) => piece.html).join('\n');
    const { table } = group[0];
    return table
      ? `<table><thead><tr>${table.headHtml}</tr></thead><tbody>${html}</tbody></table>`
      : html;
  }).join('\n');
}

/** Returns report (see reportBlocks.js) as an HTML document of numbered US Letter pages. */
export function* renderReportHtmlInSteps(report) {
  const pieces = [
    buildHeaderPiece(report),
    ...(yield* flatMapInSteps(report.blocks, (block) =>
      listBlockPiecesInSteps(block, report.currency),
    )),
  ];
  if (report.hasSignature) {
    pieces.at(-1).keepsWithNext = true;
    pieces.push({
      html: '<div class="signature"><span>Signature</span><span>Name and title</span><span>Date</span></div>',
      height: METRICS.signatureHeight,
    });
  }
  const documentTitle = escapeHtml(`${report.title} · ${report.projectName}`);
  const pages = paginatePieces(pieces);
  const pagesHtml = yield* mapInSteps(
    pages,
    (pagePieces, index) =>
      `<section class="page"><div class="running"><span>${documentTitle}</span><span>Page ${index + 1} of ${pages.length}</span></div>${renderPieces(pagePieces)}</section>`,
  );
  return `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><title>${documentTitle}</title><style>${REPORT_STYLES}</style></head><body>${pagesHtml.join('\n')}</body></html>`;
}
