import type {ExpertSummary, OwnerSummary, Role} from '@heemfolio/contract';
import {sql, type Placeholder, type SQL} from 'drizzle-orm';
import {appointments} from '../appointments/tables';
import {assigneeJson, rowsOfFile, visitOfFile} from '../files/fileJson';
import {jsonRow, literal, pick, selectAs} from '../files/json';
import {unseenNews} from '../files/news';
import {files, properties} from '../files/tables';
import {documents} from '../media/tables';

const isUnfinished = sql`${files.status} not in ('closed', 'deletion_requested')`;

/** A list's row for the file that the outer query is on. */
export function summaryJson(role: Role, readerId: Placeholder): SQL {
  const shared = {
    ...pick(files, 'id', 'fileNumber', 'status', 'submittedAt', 'updatedAt', 'coverMediaRef'),
    audience: literal(role),
    property: jsonRow<NonNullable<OwnerSummary['property']>>(
      pick(properties, 'type', 'addressLine', 'postcode', 'locality', 'floorArea', 'landArea'),
      rowsOfFile(properties),
    ),
    visitAt: sql`(${selectAs(pick(appointments, 'startsAt'), visitOfFile('confirmed'))})`,
    hasProposal: sql`exists(select ${visitOfFile('proposed')})`,
    news: sql`case when ${isUnfinished} then ${unseenNews(role, readerId)} else '{}' end`,
  };
  if (role === 'expert') {
    return jsonRow<ExpertSummary>({
      ...shared,
      ...pick(files, 'reason', 'contactName', 'deadline'),
      assignee: assigneeJson,
      needsOtherTime: sql`(${files.declinedProposalAt} is not null
        or exists(select ${visitOfFile('confirmed')} and ${appointments.ownerAnswer} = 'other_time'))`,
    });
  }
  return jsonRow<OwnerSummary>({
    ...shared,
    documentsToSend: sql`(select count(*) ${rowsOfFile(documents)} and ${isUnfinished}
      and ${documents.state} in ('pending_later', 'requested'))`,
  });
}
