import { format } from 'date-fns/format';

import { writeZip } from './zipWriter';
import {
  ARCHIVE_EXTENSION,
  ARCHIVE_FORMAT_VERSION,
  ARCHIVE_MANIFEST_NAME,
  getProjectEntryDirectory,
  PROJECT_DATA_NAME,
} from '../../lib/archive/projectArchive';
import { GENERATOR_NAME, type BookFile } from '../../lib/book/bookModel';
import { getPlainTitle } from '../../lib/text/parseBookText';
import { toSafeFileName } from '../../lib/text/safeFileName';
import type { ProjectSummary } from '../../types/project';
import type { AppServices } from '../appServices';
import { createExportFile, type ShareableFile } from '../exportFile';
import { createCheckpoint, type TaskControl } from '../progress';
import { listProjectFiles } from '../projects/projectLifecycle';

/** Writes the text, settings, media and takes of the projects into one archive. */
export async function exportProjects(
  { device, library }: AppServices,
  summaries: readonly ProjectSummary[],
  control: TaskControl,
): Promise<ShareableFile> {
  const checkpoint = createCheckpoint(control.signal);
  const manifest = { version: ARCHIVE_FORMAT_VERSION, projectCount: summaries.length };
  const baseName =
    summaries.length === 1 ? toSafeFileName(getPlainTitle(summaries[0].title)) : GENERATOR_NAME;
  const fileName = `${baseName}_${format(new Date(), 'yyyyMMdd')}${ARCHIVE_EXTENSION}`;

  const path = await createExportFile(device.files, fileName, async (archivePath) => {
    const entries: BookFile[] = [{ name: ARCHIVE_MANIFEST_NAME, text: JSON.stringify(manifest) }];
    for (const [index, { id }] of summaries.entries()) {
      await checkpoint();
      const openProject = await library.openProject(id);
      await openProject.scanTakeFiles();
      const { project, media, clips } = openProject.snapshot.getState();
      const data = { project, media, clips };
      const directory = getProjectEntryDirectory(index);
      entries.push({ name: `${directory}/${PROJECT_DATA_NAME}`, text: JSON.stringify(data) });
      for (const file of await listProjectFiles(device.files, data)) {
        entries.push({ name: `${directory}/${file.relativePath}`, sourcePath: file.path });
      }
    }
    await writeZip(device.files, archivePath, entries, control);
  });
  // A zip MIME type would invite the receiving app to unpack the file or rename it.
  return { path, mimeType: 'application/octet-stream' };
}
