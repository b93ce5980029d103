import {DrizzleQueryError} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {createLogger} from './logger';

const PERSONAL_DATA = 'owner@example.com';

function logQueryError(): string {
  const cause = Object.assign(new Error(`Key (email)=(${PERSONAL_DATA}) already exists`), {
    code: '23505',
    constraint: 'users_email',
    detail: PERSONAL_DATA,
  });
  // The second parameter looks like a stack frame.
  const parameters = [PERSONAL_DATA, `a note\n    at ${PERSONAL_DATA}`];
  const lines: string[] = [];
  const logger = createLogger('info', {write: line => lines.push(line)});
  logger.error({err: new DrizzleQueryError('insert …', parameters, cause)}, 'A request failed');
  return lines.join('');
}

test("omits a query error's parameters and messages", () => {
  expect(logQueryError()).not.toContain(PERSONAL_DATA);
});

test("keeps a query error's type, stack frames, SQLSTATE and constraint", () => {
  expect(JSON.parse(logQueryError()).err).toMatchObject({
    type: 'DrizzleQueryError',
    frames: expect.arrayContaining([expect.stringContaining('logger.test.ts')]),
    cause: {code: '23505', constraint: 'users_email'},
  });
});
