import { format } from 'date-fns/format';

import type { AssessmentSession } from '../../types/assessment';
import { toSafeFileName } from '../text/safeFileName';

const BYTE_ORDER_MARK = '\uFEFF';
const HEADER = 'phrase_no,text,start_ms,end_ms,duration_ms';
const FOOTER = '"±100 ms",,,,';
const FORMULA_START = /^[=+\-@＝＋－＠\t]/;

export function writeCsv(session: AssessmentSession): string {
  const rows = session.marks.map(({ phraseIndex, text, startMs, endMs }) =>
    [phraseIndex, quoteText(text), startMs, endMs, endMs - startMs].join(','),
  );
  return `${BYTE_ORDER_MARK}${[HEADER, ...rows, FOOTER].join('\r\n')}\r\n`;
}

/** `<title>_<yyyyMMdd-HHmm>`, in local time. */
export function getResultBaseName(title: string, session: AssessmentSession): string {
  return `${toSafeFileName(title)}_${format(session.startedAt, 'yyyyMMdd-HHmm')}`;
}

/** A leading apostrophe stops a spreadsheet from evaluating the text as a formula. */
function quoteText(text: string): string {
  return `"${FORMULA_START.test(text) ? "'" : ''}${text.replaceAll('"', '""')}"`;
}
