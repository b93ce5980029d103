import type {Role, Status} from './enums';
import {Refusal} from './errors';

interface Rule {
  roles: readonly Role[];
  from: readonly Status[];
  to?: Status;
}

const OWNER = ['owner'] as const;
const EXPERT = ['expert'] as const;
const PLANNING = ['in_progress', 'appointment_confirmed'] as const;
const BEFORE_REPORT = ['received', ...PLANNING] as const;

export const OPEN_STATUSES = [...BEFORE_REPORT, 'report_ready'] as const;

const RULES = {
  editDraft: {roles: OWNER, from: ['draft']},
  submit: {roles: OWNER, from: ['draft'], to: 'received'},
  addDocument: {roles: OWNER, from: ['draft', ...OPEN_STATUSES]},
  changeSlots: {roles: OWNER, from: BEFORE_REPORT},
  answerVisit: {roles: OWNER, from: PLANNING},
  acceptProposal: {roles: OWNER, from: PLANNING, to: 'appointment_confirmed'},
  requestDeletion: {
    roles: OWNER,
    from: ['draft', ...OPEN_STATUSES, 'closed'],
    to: 'deletion_requested',
  },
  writeMessage: {roles: [...OWNER, ...EXPERT], from: OPEN_STATUSES},
  start: {roles: EXPERT, from: ['received'], to: 'in_progress'},
  takeOver: {roles: EXPERT, from: [...PLANNING, 'report_ready']},
  writeNote: {roles: EXPERT, from: OPEN_STATUSES},
  requestDocument: {roles: EXPERT, from: BEFORE_REPORT},
  reviewDocument: {roles: EXPERT, from: BEFORE_REPORT},
  proposeVisit: {roles: EXPERT, from: PLANNING},
  confirmVisit: {roles: EXPERT, from: PLANNING, to: 'appointment_confirmed'},
  cancelVisit: {roles: EXPERT, from: PLANNING},
  uploadReport: {
    roles: EXPERT,
    from: ['appointment_confirmed', 'report_ready'],
    to: 'report_ready',
  },
  close: {roles: EXPERT, from: ['report_ready'], to: 'closed'},
} satisfies Record<string, Rule>;

export type FileAction = keyof typeof RULES;

export function isAllowed(action: FileAction, role: Role, status: Status): boolean {
  const rule: Rule = RULES[action];
  return rule.roles.includes(role) && rule.from.includes(status);
}

/** The status that the action leaves the file in; refuses a wrong role or state. */
export function statusAfter(action: FileAction, role: Role, status: Status): Status {
  const rule: Rule = RULES[action];
  if (!isAllowed(action, role, status)) {
    throw new Refusal(rule.roles.includes(role) ? 'status_forbids' : 'forbidden');
  }
  return rule.to ?? status;
}

export function canSeeFile(
  viewer: {id: string; role: Role},
  file: {ownerId: string | null; submittedAt: Date | string | null},
): boolean {
  return viewer.role === 'expert' ? file.submittedAt !== null : file.ownerId === viewer.id;
}

export function awaitsReport(status: Status): boolean {
  return BEFORE_REPORT.some(early => early === status);
}
