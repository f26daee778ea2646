/** Markdown's own marks (`##`, `-`, `>`) stand alone between spaces and are not words. */
export function countWords(markdown: string): number {
  return markdown.split(/\s+/).filter((token) => /\w/.test(token)).length;
}
