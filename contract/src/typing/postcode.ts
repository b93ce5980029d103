/** The four digits, with or without Luxembourg's `L` before them. */
export function parsePostcode(typed: string): string | null {
  return /^(?:lu?\s?[-–]?\s?)?(\d{4})$/i.exec(typed.trim())?.[1] ?? null;
}
