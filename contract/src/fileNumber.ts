export function formatFileNumber(year: number, sequence: number): string {
  return `VAL-${year}-${String(sequence).padStart(5, '0')}`;
}

/** `VAL-2027-04` gives `VAL-2027-04999`. Undefined unless `prefix` includes the whole year. */
export function getHighestFileNumber(prefix: string): string | undefined {
  const [, year, digits = ''] = /^VAL-(\d{4})-?(\d{0,5})$/i.exec(prefix) ?? [];
  return year && formatFileNumber(Number(year), Number(digits.padEnd(5, '9')));
}
