/** Letters that Unicode normalisation does not decompose. */
const ASCII_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
};

/** The words and numbers of a text, without accents, case or punctuation: `12A, Cité` gives 12, a, cite. */
export function plainWords(text: string): string[] {
  const plain = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, character => ASCII_SPELLINGS[character] ?? character);
  return plain.match(/\d+|[a-z]+/g) ?? [];
}

/** Equal for two spellings of one name. */
export function plainName(text: string): string {
  return plainWords(text).join(' ');
}
