import type { ProjectSummary } from '../../types/project';
import { toSpokenText } from '../clips/spokenText';
import { mapMarkup } from '../text/markup';
import { getPlainTitle } from '../text/parseBookText';

const KATAKANA_OFFSET = 0x60;

/** Matches the title, its ruby readings and the author, ignoring case, width and kana type. */
export function searchProjects(
  projects: readonly ProjectSummary[],
  query: string,
): readonly ProjectSummary[] {
  const searchKey = toSearchKey(query);
  if (searchKey === '') return projects;
  return projects.filter(({ title, author }) => {
    const titleReading = mapMarkup(
      title,
      (text) => text,
      (_base, reading) => reading,
    );
    return [getPlainTitle(title), titleReading, author ?? ''].some((text) =>
      toSearchKey(text).includes(searchKey),
    );
  });
}

function toSearchKey(text: string): string {
  return toSpokenText(text)
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET));
}
