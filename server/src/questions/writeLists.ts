import { parseLists } from '../search/language/lists.js';
import { formatTitle } from './answers.js';
import type { Source } from './sources.js';

const MAX_LIST_LENGTH = 30;

function formatList(heading: string, lines: string[]): string {
  if (lines.length === 0) return '';
  const omittedCount = lines.length - MAX_LIST_LENGTH;
  const ending = omittedCount > 0 ? [`…and ${omittedCount} more in the save.`] : [];
  return [heading, ...lines.slice(0, MAX_LIST_LENGTH), ...ending].join('\n');
}

/** Takes each list from the field that has the longest. */
export function writeLists(source: Source, names: ('ingredients' | 'steps')[]): string {
  const fieldLists = [source.page_text, source.caption, source.screen_text].map((text) =>
    parseLists(text ?? ''),
  );
  const title = `“${formatTitle(source)}”`;
  const sections = names.map((name) => {
    const [entries = []] = fieldLists
      .map((lists) => lists[name])
      .sort((first, second) => second.length - first.length);
    return name === 'steps'
      ? formatList(
          `Steps for ${title}`,
          entries.map((step, index) => `${index + 1}. ${step}`),
        )
      : formatList(
          `What you need for ${title}`,
          entries.map((line) => (line.endsWith(':') ? line : `- ${line}`)),
        );
  });
  return sections.filter(Boolean).join('\n\n');
}
