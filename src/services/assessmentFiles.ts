import type { DeviceServices } from './device';
import { createExportFile } from './exportFile';
import { MAX_CSV_BYTES } from '../config/limits';
import { readEarlierDurations, type EarlierDurations } from '../lib/assessment/readCsv';
import { getResultBaseName, writeCsv } from '../lib/assessment/writeCsv';
import { ignoreError } from '../lib/async';
import { CodedError } from '../lib/errors';
import type { AssessmentSession } from '../types/assessment';
import type { Phrase } from '../types/text';

export async function shareResultsCsv(
  { files, fileSharer }: DeviceServices,
  title: string,
  session: AssessmentSession,
): Promise<void> {
  const fileName = `${getResultBaseName(title, session)}.csv`;
  const path = await createExportFile(files, fileName, (csvPath) =>
    files.writeFile(csvPath, writeCsv(session)),
  );
  await fileSharer.shareFile(path, 'text/csv');
}

/** Lets the user pick a CSV exported before. Null on cancel. Nothing of the file is kept. */
export async function pickEarlierReading(
  { files, documentPicker }: DeviceServices,
  phrases: readonly Phrase[],
): Promise<EarlierDurations | null> {
  const path = await documentPicker.pickFile();
  if (path === null) return null;
  try {
    if (((await files.getSize(path)) ?? 0) > MAX_CSV_BYTES) throw new CodedError('csv_too_large');
    return readEarlierDurations(await files.readBytes(path), phrases);
  } finally {
    await files.removePath(path).catch(ignoreError);
  }
}
