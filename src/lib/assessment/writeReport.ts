import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';

import type { ResultFigure, ResultRow, ResultsView } from './resultsView';
import { LIGHT_PALETTE as palette } from '../../config/colors';
import { escapeXml } from '../book/xml';
import { createRange } from '../math';

const STYLESHEET = `
@page { size: A4; margin: 16mm; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; font: 10.5pt/1.5 system-ui, sans-serif; color: ${palette.text}; overflow-wrap: anywhere; }
h1 { margin: 0; font-size: 20pt; }
.kicker { margin: 0; font-weight: bold; color: ${palette.primary}; }
.note, .figure span, th { font-size: 9pt; color: ${palette.textSecondary}; }
.notice, .mark { border-radius: 4pt; background: ${palette.warningFill}; color: ${palette.warningText}; }
.notice { padding: 6pt 10pt; }
.mark { margin-left: 6pt; padding: 1pt 5pt; font-size: 9pt; font-weight: bold; white-space: nowrap; }
.figures { display: flex; flex-wrap: wrap; gap: 6pt; margin: 12pt 0; }
.figure { flex: 1 1 30%; padding: 8pt 10pt; border: 1px solid ${palette.inputEdge}; border-radius: 8pt; }
.figure:first-child { border-color: ${palette.primary}; background: ${palette.tint}; }
.figure b { display: block; font-size: 17pt; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 4pt 5pt; border-bottom: 1px solid ${palette.border}; text-align: left; }
.number { width: 1%; text-align: right; white-space: nowrap; }
.chart { width: 22%; }
.bar { height: 8pt; border-radius: 4pt; background: ${palette.primary}; }
`;

export interface ReportHeading {
  readonly title: string;
  readonly readerCode: string;
  readonly startedAt: string;
  /** The app's language, in which the report is written. */
  readonly language: string;
}

export function writeReport(heading: ReportHeading, view: ResultsView, t: TFunction): string {
  const rows = createRange(0, view.rowCount).map(view.getRow);
  const hasChanges = rows.some((row) => row.change !== null);
  const details = [format(heading.startedAt, t('report.date_pattern'))];
  if (heading.readerCode.trim() !== '')
    details.push(t('report.reader', { code: heading.readerCode }));
  return `<!DOCTYPE html>
<html lang="${heading.language}">
<head><meta charset="utf-8" /><title>${escapeXml(heading.title)}</title><style>${STYLESHEET}</style></head>
<body>
<p class="kicker">${t('report.title')}</p>
<h1>${escapeXml(heading.title)}</h1>
<p>${escapeXml(details.join(' · '))}</p>
${view.partialNotice ? `<p class="notice">${view.partialNotice}</p>` : ''}
<div class="figures">${[view.headline, ...view.figures].map(writeFigure).join('')}</div>
<table>
<thead><tr><th class="number">${t('report.number')}</th><th>${t('report.phrase')}</th><th class="number">${t('report.time')}</th>
<th colspan="2">${t('report.pace')}</th>${hasChanges ? `<th class="number">${t('report.change')}</th>` : ''}</tr></thead>
<tbody>
${rows.map((row) => writeRow(row, hasChanges, t)).join('\n')}
</tbody>
</table>
<p class="note">${t('results.method_note')}</p>
</body>
</html>
`;
}

function writeFigure({ value, label }: ResultFigure): string {
  return `<div class="figure"><b>${value}</b><span>${label}</span></div>`;
}

function writeRow(row: ResultRow, hasChanges: boolean, t: TFunction): string {
  const mark = row.miscue ? `<span class="mark">${t(`miscues.${row.miscue}`)}</span>` : '';
  return `<tr><td class="number">${row.phraseIndex}</td><td>${escapeXml(row.text)}${mark}</td><td class="number">${row.duration}</td>
<td class="chart"><div class="bar" style="width: ${Math.round(row.barFraction * 100)}%"></div></td><td class="number note">${row.pace}</td>
${hasChanges ? `<td class="number">${row.change ?? ''}</td>` : ''}</tr>`;
}
