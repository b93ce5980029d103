import type {S3ServiceException} from '@aws-sdk/client-s3';

const TRANSIENT_SYSTEM_CODES =
  /^(ECONN(REFUSED|RESET)|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|ENOSPC|EDQUOT)$/;

/**
 * SQLSTATE classes 08 (connection), 40 (deadlock), 53 (insufficient resources) and 57 (shutdown or
 * startup), and codes 25006 (read-only after a failover) and 55000 (connections disallowed).
 */
const TRANSIENT_SQL_STATES = /^((08|40|53|57)[0-9A-Z]{3}|25006|55000)$/;

/** pg gives these errors no code. */
const CONNECTION_ERROR_MESSAGES =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client .* is not queryable)/;

function isS3Outage({name, $metadata}: Partial<S3ServiceException>): boolean {
  return name === 'TimeoutError' || ($metadata?.httpStatusCode ?? 0) >= 500;
}

/** True when the database or the storage is unavailable, so the same request can succeed later. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const {code = '', syscall} = error as NodeJS.ErrnoException;
  return (
    // Includes ENOENT: a stopped PostgreSQL removes its Unix socket.
    syscall === 'connect' ||
    TRANSIENT_SYSTEM_CODES.test(code) ||
    TRANSIENT_SQL_STATES.test(code) ||
    CONNECTION_ERROR_MESSAGES.test(error.message) ||
    isS3Outage(error) ||
    isOutage(error.cause)
  );
}
