import type {Context} from '../context';
import type {Handlers} from '../http/handlers';
import {changeSlots} from './availability';
import {requestDeletion} from './deletion';
import {requestDocument, reviewDocument} from './documents';
import {createDraft, deleteDraft} from './drafts';
import {markSeen} from './news';
import {changeStatus, takeOver} from './progress';
import {readFileJson} from './readFile';
import {saveContent} from './saveContent';
import {submitFile} from './submit';
import {addPrivateNote, sendMessage} from './writings';

export function fileRoutes(context: Context) {
  return {
    createFile: ({viewer, body}) => createDraft(context, viewer, body.id),
    saveFile: ({viewer, params, body}) => saveContent(context, viewer, params.id, body),
    deleteDraft: ({viewer, params}) => deleteDraft(context, viewer, params.id),
    submitFile: ({viewer, params}) => submitFile(context, viewer, params.id),
    getFile: ({viewer, params}) => readFileJson(context.db, viewer, params.id),
    markFileSeen: ({viewer, params}) => markSeen(context, viewer, params.id),
    changeSlots: ({viewer, params, body}) => changeSlots(context, viewer, params.id, body.slots),
    requestDeletion: ({viewer, params}) => requestDeletion(context, viewer, params.id),
    sendMessage: call => sendMessage(context, call),
    addPrivateNote: call => addPrivateNote(context, call),
    changeStatus: call => changeStatus(context, call),
    takeOverFile: call => takeOver(context, call),
    requestDocument: call => requestDocument(context, call),
    reviewDocument: call => reviewDocument(context, call),
  } satisfies Partial<Handlers>;
}
