const PASSING_CODES =
  /^(ECONN(REFUSED|RESET)|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|ENOSPC)$/;

/** SQLSTATE classes: connection, deadlock, out of resources, shutting down or starting. */
const PASSING_STATES = /^(08|40|53|57)[0-9A-Z]{3}$/;

/** pg gives these no code. */
const LOST_CONNECTION =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

/** True when the database or the store is away, so that the same request can succeed later. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const code = String((error as NodeJS.ErrnoException).code);
  return (
    PASSING_CODES.test(code) ||
    PASSING_STATES.test(code) ||
    LOST_CONNECTION.test(error.message) ||
    isOutage(error.cause)
  );
}
