/** CSS pixel sizes that both the style sheet and the page layout use. */
export const METRICS = {
  fontSize: 10.5,
  noteFontSize: 9,
  lineHeight: 14,
  noteLineHeight: 12,
  cellPadding: 4,
  titleLineHeight: 18,
  titleSpacing: 24,
  projectFontSize: 20,
  projectLineHeight: 26,
  figuresHeight: 70,
  signatureHeight: 76,
};

export const REPORT_STYLES = `
@page { size: letter; margin: 36pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body { font: ${METRICS.fontSize}px/${METRICS.lineHeight}px Helvetica, Arial, sans-serif; color: #0F172A; overflow-wrap: anywhere; -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
.page + .page { page-break-before: always; }
.running, header, .figures, .signature { display: flex; justify-content: space-between; gap: 16px; }
.running { padding-bottom: 10px; font-size: ${METRICS.noteFontSize}px; color: #5B6B80; white-space: nowrap; }
.running span:first-child { overflow: hidden; text-overflow: ellipsis; }
header { padding: 12px 0; border-top: 3px solid #0F1B2D; color: #475569; }
header .company { width: 40%; flex: none; text-align: right; }
header strong { color: #0F172A; }
h1 { font-size: ${METRICS.projectFontSize}px; line-height: ${METRICS.projectLineHeight}px; color: #0F172A; }
.kind { font-weight: bold; letter-spacing: 1px; text-transform: uppercase; color: #2563EB; }
.notice { font-weight: bold; color: #92400E; }
.figures { height: ${METRICS.figuresHeight}px; align-items: center; padding: 0 16px; border: 1px solid #E2E8F0; border-radius: 6px; background: #F6F8FB; color: #475569; }
.figures strong { display: block; font-size: 20px; line-height: 26px; color: #0F172A; }
h2 { padding: ${METRICS.titleSpacing - 6}px 0 6px; font-size: 13px; line-height: ${METRICS.titleLineHeight}px; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr { page-break-inside: avoid; }
th, td { padding: ${METRICS.cellPadding}px; text-align: left; vertical-align: top; border-bottom: 1px solid #E2E8F0; }
th { font-size: ${METRICS.noteFontSize}px; color: #FFFFFF; background: #0F1B2D; white-space: nowrap; }
.number { text-align: right; white-space: nowrap; }
.noted td { padding-bottom: 0; border-bottom: 0; }
.note td { padding-top: 0; font-size: ${METRICS.noteFontSize}px; line-height: ${METRICS.noteLineHeight}px; color: #5B6B80; }
.heading td { font-weight: bold; background: #F1F5F9; }
.total td { font-weight: bold; border-bottom-color: #0F1B2D; }
.detail td { color: #475569; background: #F6F8FB; }
p { padding: 0 0 ${METRICS.cellPadding}px 12px; text-indent: -12px; }
p::before { content: '•'; display: inline-block; width: 12px; text-indent: 0; }
.signature { height: ${METRICS.signatureHeight}px; align-items: flex-end; color: #475569; }
.signature span { flex: 1; padding-top: 4px; border-top: 1px solid #0F172A; }
`;
