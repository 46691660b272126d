function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Whether `text` contains every term of `query`, in any order, ignoring case and diacritics. */
export function matchesSearch(text: string, query: string): boolean {
  const normalizedText = normalizeText(text);
  const terms = normalizeText(query).split(/\s+/);
  return terms.every((term) => normalizedText.includes(term));
}
