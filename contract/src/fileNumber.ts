export function formatFileNumber(year: number, sequence: number): string {
  return `VAL-${year}-${String(sequence).padStart(5, '0')}`;
}
