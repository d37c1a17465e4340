const TITLE_MAX_LENGTH = 70;

/** Returns `question` on one line, truncated at a word boundary or else at a code point. */
export function createThreadTitle(question: string): string {
  const line = question.trim().replace(/\s+/g, ' ');
  const prefix = Array.from(line).slice(0, TITLE_MAX_LENGTH).join('');
  return prefix === line ? line : `${prefix.replace(/ \S*$/, '')}…`;
}
