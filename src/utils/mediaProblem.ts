import {Refusal} from '@heemfolio/contract';

const SHARED_RULES = [
  'media_empty',
  'media_too_large',
  'file_too_large',
  'too_many_items',
] as const;

type Rejection = 'not_a_pdf' | 'locked' | 'damaged' | 'unreadable_picture';

/** What only the phone finds out about a picked file. Rules shared with the server throw a `Refusal`. */
export class MediaRejected extends Error {
  readonly reason: Rejection;

  constructor(reason: Rejection) {
    super(reason);
    this.name = 'MediaRejected';
    this.reason = reason;
  }
}

export interface MediaProblem {
  reason: Rejection | (typeof SHARED_RULES)[number] | 'not_stored';
  /** The file's name, where it has one that its owner knows. */
  name?: string;
}

export function mediaProblemOf(error: unknown, name?: string): MediaProblem {
  if (error instanceof MediaRejected) {
    return {reason: error.reason, name};
  }
  const rule = SHARED_RULES.find(code => error instanceof Refusal && error.code === code);
  return {reason: rule ?? 'not_stored', name};
}

/** One problem for each reason, naming all its files. */
export function groupProblems(problems: readonly MediaProblem[]): MediaProblem[] {
  return [...new Set(problems.map(problem => problem.reason))].map(reason => ({
    reason,
    name: problems.flatMap(problem => (problem.reason === reason && problem.name) || []).join(', '),
  }));
}
