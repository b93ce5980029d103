import {
  LIMITS,
  Refusal,
  afterReview,
  checkRoomForOneMore,
  documentToRequest,
  isOpen,
  otherSideOf,
} from '@heemfolio/contract';
import {changeFile} from './changeFile';
import {now, type Handlers, type Memory} from './memory';
import {UNSENT_DOCUMENT} from './uploads';
import {expertView, findFile, viewFor} from './views';

export function expertHandlers(memory: Memory) {
  return {
    changeStatus(call) {
      const {status, note} = call.body;
      const changed = changeFile(memory, call, status === 'closed' ? 'close' : 'start', file => {
        file.assigneeId ??= call.viewer.id;
        return {note, owner: {kind: status}};
      });
      return expertView(memory, changed);
    },

    takeOverFile(call) {
      const held = findFile(memory, call.viewer, call.params.id);
      if (held.assigneeId === call.viewer.id && isOpen(held.view.status)) {
        return expertView(memory, held);
      }
      const changed = changeFile(memory, call, 'takeOver', file => {
        file.assigneeId = call.viewer.id;
      });
      return expertView(memory, changed);
    },

    requestDocument(call) {
      const {id, docType, otherKind, note} = call.body;
      const changed = changeFile(memory, call, 'requestDocument', ({view}) => {
        const promised = documentToRequest(view.documents, call.body);
        if (promised) {
          Object.assign(promised, {state: 'requested', note});
        } else {
          view.documents.push({
            ...UNSENT_DOCUMENT,
            id,
            docType,
            otherKind,
            note,
            state: 'requested',
          });
        }
        return {
          news: 'document',
          owner: {kind: 'document_requested', document: {docType, otherKind}},
        };
      });
      return expertView(memory, changed);
    },

    reviewDocument(call) {
      const {body, params} = call;
      const changed = changeFile(memory, call, 'reviewDocument', ({view}) => {
        const document = view.documents.find(({id}) => id === params.documentId);
        if (!document) {
          throw new Refusal('not_found');
        }
        Object.assign(document, afterReview(document, body));
        return body.verdict === 'accepted'
          ? {}
          : {
              news: 'document',
              owner: {kind: 'document_rejected', document, rejection: body.reason},
            };
      });
      return expertView(memory, changed);
    },

    addPrivateNote(call) {
      const changed = changeFile(memory, call, 'writeNote', ({privateNotes}) => {
        checkRoomForOneMore(privateNotes.length, LIMITS.privateNotes);
        privateNotes.push({...call.body, authorName: call.viewer.name, at: now()});
      });
      return expertView(memory, changed);
    },

    sendMessage(call) {
      const {role: authorRole, name} = call.viewer;
      const changed = changeFile(memory, call, 'writeMessage', ({view}) => {
        checkRoomForOneMore(view.messages.length, LIMITS.messages);
        const authorName = authorRole === 'owner' ? (view.contact?.name ?? null) : name;
        view.messages.push({...call.body, authorRole, authorName, at: now()});
        return {news: 'message', [otherSideOf(authorRole)]: {kind: `message_from_${authorRole}`}};
      });
      return viewFor(memory, call.viewer, changed);
    },
  } satisfies Partial<Handlers>;
}
