import type {Context} from '../context';
import type {Handlers} from '../http/handlers';
import {answerVisit} from './answerVisit';
import {bookVisit} from './bookVisit';
import {cancelVisit} from './cancelVisit';
import {listVisits} from './listVisits';

export function appointmentRoutes(context: Context) {
  return {
    bookVisit: call => bookVisit(context, call),
    cancelVisit: call => cancelVisit(context, call),
    answerVisit: call => answerVisit(context, call),
    listVisits: call => listVisits(context, call),
  } satisfies Partial<Handlers>;
}
