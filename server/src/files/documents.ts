import {Refusal, afterReview, documentToRequest} from '@heemfolio/contract';
import {and, eq, type SQL} from 'drizzle-orm';
import type {Context} from '../context';
import type {Call, JsonText} from '../http/handlers';
import {documents} from '../media/tables';
import {changeFile} from './changeFile';

function isDocument(fileId: string, id: string): SQL | undefined {
  return and(eq(documents.fileId, fileId), eq(documents.id, id));
}

export function requestDocument(
  context: Context,
  call: Call<'requestDocument'>,
): Promise<JsonText> {
  const {viewer, params, body} = call;
  const fileId = params.id;
  const {id, docType, otherKind, note} = body;
  return changeFile(context, {...body, viewer, fileId, action: 'requestDocument'}, async tx => {
    const listed = await tx.select().from(documents).where(eq(documents.fileId, fileId));
    const awaited = documentToRequest(listed, body);
    if (awaited) {
      await tx
        .update(documents)
        .set({state: 'requested', note})
        .where(isDocument(fileId, awaited.id));
    } else {
      await tx.insert(documents).values({
        fileId,
        id,
        docType,
        otherKind,
        note,
        state: 'requested',
        position: listed.length,
      });
    }
    return {
      news: 'document',
      announcement: {fileId, kind: 'document_requested', document: {docType, otherKind}},
    };
  });
}

export function reviewDocument(context: Context, call: Call<'reviewDocument'>): Promise<JsonText> {
  const {viewer, params, body} = call;
  const {id: fileId, documentId} = params;
  return changeFile(context, {...body, viewer, fileId, action: 'reviewDocument'}, async tx => {
    const [document] = await tx.select().from(documents).where(isDocument(fileId, documentId));
    if (!document) {
      throw new Refusal('not_found');
    }
    await tx
      .update(documents)
      .set(afterReview(document, body))
      .where(isDocument(fileId, documentId));
    if (body.verdict === 'accepted') {
      return {};
    }
    const {docType, otherKind} = document;
    return {
      news: 'document',
      announcement: {
        fileId,
        kind: 'document_rejected',
        document: {docType, otherKind},
        rejection: body.reason,
      },
    };
  });
}
