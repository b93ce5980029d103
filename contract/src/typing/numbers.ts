type AreaUnit = 'squareMetres' | 'ares';

const LONGEST_NUMBER = 40;
const SQUARE_METRES_IN = {hectares: 10_000, ares: 100, squareMetres: 1} as const;

const GROUPED = /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const UNGROUPED = /^(\d+)(?:[.,](\d*))?$/;
const WITH_UNITS =
  /^(?:([^a-z]+)(?:ha|hectares?|hektar))?(?:([^a-z]+)(?:a|ar|ares?))?(?:([^a-z]+)(?:ca|m²|m2|m|qm|mq|sqm))?$/;

/**
 * Reads a number as any of our languages writes it. One mark before exactly three digits groups
 * thousands: nobody measures a home to a thousandth.
 */
function parseNumber(typed: string): number | null {
  const text = typed.trim();
  const [, grouped, , groupedFraction] = GROUPED.exec(text) ?? [];
  if (grouped) {
    return Number(`${grouped.replace(/\D/g, '')}.${groupedFraction ?? ''}`);
  }
  const [, whole, fraction] = UNGROUPED.exec(text) ?? [];
  return whole ? Number(`${whole}.${fraction ?? ''}`) : null;
}

/** For years, room counts and floors, which may be below ground. */
export function parseWholeNumber(typed: string): number | null {
  const text = typed.trim();
  const unsigned = text.replace(/^[-−–]/, '');
  const size = text.length > LONGEST_NUMBER ? null : parseNumber(unsigned);
  if (size === null || !Number.isInteger(size)) {
    return null;
  }
  return unsigned === text ? size : 0 - size;
}

/** Square metres. Units in the text win over `unit`, so a deed's `6 a 25 ca` can be copied as it is. */
export function parseArea(typed: string, unit: AreaUnit = 'squareMetres'): number | null {
  const text = typed.trim().toLowerCase();
  if (text === '' || text.length > LONGEST_NUMBER) {
    return null;
  }
  const units = WITH_UNITS.exec(text);
  const terms = units
    ? [
        {amount: units[1], size: SQUARE_METRES_IN.hectares},
        {amount: units[2], size: SQUARE_METRES_IN.ares},
        {amount: units[3], size: SQUARE_METRES_IN.squareMetres},
      ]
    : [{amount: text, size: SQUARE_METRES_IN[unit]}];
  const total = terms.reduce(
    (sum, {amount = '0', size}) => sum + (parseNumber(amount) ?? NaN) * size,
    0,
  );
  return Number.isNaN(total) ? null : Math.round(total * 100) / 100;
}
