/** Something that the developer must provide. Its message says what, so it has no stack trace. */
export class SetupProblem extends Error {
  constructor(message: string) {
    super(message);
    this.stack = message;
  }
}

export function exitWith(error: unknown): never {
  console.error(error instanceof SetupProblem ? `\n${error.message}\n` : error);
  process.exit(1);
}
