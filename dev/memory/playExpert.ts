import {PDFDocument} from '@cantoo/pdf-lib';
import {
  addDays,
  isOpen,
  luxembourgDay,
  luxembourgInstant,
  type CallName,
  type User,
} from '@heemfolio/contract';
import {now, type Memory} from './memory';

const DAYS_UNTIL_FIRST_VISIT = 3;

const EXPERT: User = {
  id: crypto.randomUUID(),
  email: 'simulated.expert@example.com',
  name: 'Simulated Expert',
  phone: null,
  language: 'en',
  role: 'expert',
  createdAt: now(),
};

type Act = (
  name: CallName,
  input: object,
  caller: {viewer: User; bytes?: Uint8Array},
) => Promise<unknown>;

async function sampleReport(fileNumber: string | null): Promise<Uint8Array> {
  const report = await PDFDocument.create();
  report.addPage().drawText(`Sample report ${fileNumber}`, {x: 56, y: 760});
  return report.save();
}

/** Moves a file, by default the newest open one, to its next status as an expert would. */
export async function playExpert(memory: Memory, act: Act, fileId?: string): Promise<void> {
  const files = [...memory.stored.values()].map(({view}) => view);
  const file = files.findLast(({id, status}) => isOpen(status) && (fileId ?? id) === id);
  if (!file) {
    return;
  }
  memory.users.set(EXPERT.id, EXPERT);
  const step = (name: CallName, body: object, bytes?: Uint8Array) =>
    act(
      name,
      {params: {id: file.id}, body: {id: crypto.randomUUID(), ...body}},
      {viewer: EXPERT, bytes},
    );

  if (file.status === 'in_progress') {
    // A day for each file, so that no two visits overlap.
    const day = addDays(luxembourgDay(now()), DAYS_UNTIL_FIRST_VISIT + files.indexOf(file));
    await step('bookVisit', {
      startsAt: luxembourgInstant(day, '10:00').toISOString(),
      durationMin: 60,
    });
  } else if (file.status === 'appointment_confirmed') {
    await step('uploadReport', {}, await sampleReport(file.fileNumber));
  } else {
    await step('changeStatus', {status: file.status === 'received' ? 'in_progress' : 'closed'});
  }
}
