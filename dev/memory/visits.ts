import {
  MINUTE_MS,
  Refusal,
  isVisitUpcoming,
  luxembourgDay,
  refuseFaults,
  visitFaults,
  type Appointment,
} from '@heemfolio/contract';
import {changeFile} from './changeFile';
import {now, type Handlers, type Memory, type StoredFile} from './memory';
import {replaceSlots} from './ownerActions';
import {expertView, findFile, ownerView, visibleFiles} from './views';

function startsBeforeEndOf(one: Appointment, other: Appointment): boolean {
  return Date.parse(one.startsAt) < Date.parse(other.startsAt) + other.durationMin * MINUTE_MS;
}

function checkTimeIsFree(memory: Memory, visit: Appointment): void {
  const isTaken = [...memory.stored.values()]
    .flatMap(({view}) => [view.appointment ?? [], view.proposal ?? []].flat())
    .filter(other => other.confirmedBy === visit.confirmedBy && other.fileId !== visit.fileId)
    .some(other => startsBeforeEndOf(other, visit) && startsBeforeEndOf(visit, other));
  if (isTaken) {
    throw new Refusal('appointment_overlap');
  }
}

function standingVisit({view}: StoredFile, id: string): Appointment {
  const visit = [view.appointment, view.proposal].find(candidate => candidate?.id === id);
  if (!visit) {
    throw new Refusal('appointment_changed');
  }
  return visit;
}

function confirm({view}: StoredFile, visit: Appointment) {
  const kind = view.appointment ? 'visit_moved' : 'appointment_confirmed';
  Object.assign(view, {appointment: visit, proposal: null});
  return {kind, visit} as const;
}

export function visitHandlers(memory: Memory) {
  return {
    bookVisit(call) {
      const {viewer, params, body} = call;
      const visit: Appointment = {
        id: body.id,
        fileId: params.id,
        startsAt: new Date(body.startsAt).toISOString(),
        durationMin: body.durationMin,
        confirmedBy: viewer.id,
        expertName: viewer.name,
        ownerAnswer: null,
      };
      const changed = changeFile(
        memory,
        call,
        body.proposal ? 'proposeVisit' : 'confirmVisit',
        file => {
          refuseFaults(visitFaults(visit.startsAt, now()));
          checkTimeIsFree(memory, visit);
          file.view.proposal = visit;
          file.view.declinedProposalAt = null;
          return {owner: body.proposal ? {kind: 'visit_proposed', visit} : confirm(file, visit)};
        },
      );
      return expertView(memory, changed);
    },

    cancelVisit(call) {
      const changed = changeFile(memory, call, 'cancelVisit', file => {
        const visit = standingVisit(file, call.body.appointmentId);
        const isProposal = visit === file.view.proposal;
        file.view[isProposal ? 'proposal' : 'appointment'] = null;
        return {owner: {kind: isProposal ? 'proposal_withdrawn' : 'visit_cancelled', visit}};
      });
      return expertView(memory, changed);
    },

    answerVisit(call) {
      const {viewer, params, body} = call;
      const isProposal =
        findFile(memory, viewer, params.id).view.proposal?.id === body.appointmentId;
      const action = isProposal && body.answer === 'accepted' ? 'acceptProposal' : 'answerVisit';
      const changed = changeFile(memory, call, action, file => {
        const visit = standingVisit(file, body.appointmentId);
        visit.ownerAnswer = body.answer;
        const isDeclinedProposal = isProposal && body.answer === 'other_time';
        file.view.declinedProposalAt = isDeclinedProposal ? visit.startsAt : null;
        if (body.answer === 'other_time') {
          replaceSlots(file, body.slots);
          file.view.proposal = isProposal ? null : file.view.proposal;
          return {news: 'answer', expert: {kind: 'other_time_asked', visit}};
        }
        if (!isVisitUpcoming(visit, now())) {
          throw new Refusal('appointment_changed');
        }
        const owner = isProposal ? confirm(file, visit) : undefined;
        return {news: 'answer', owner, expert: {kind: 'visit_accepted', visit}};
      });
      return ownerView(changed);
    },

    listVisits({viewer, query}) {
      const {from = luxembourgDay(now()), until = '9999', state} = query;
      const items = visibleFiles(memory, viewer)
        .flatMap(({view}) => {
          const visit = state === 'proposed' ? view.proposal : view.appointment;
          const {property, fileNumber} = view;
          return visit?.confirmedBy === viewer.id && property && fileNumber
            ? {...property, ...visit, fileNumber}
            : [];
        })
        .filter(({startsAt}) => luxembourgDay(startsAt) >= from && luxembourgDay(startsAt) <= until)
        .sort((a, b) => a.startsAt.localeCompare(b.startsAt));
      return {items, nextCursor: null};
    },
  } satisfies Partial<Handlers>;
}
