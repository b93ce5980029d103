import {once} from 'node:events';
import {pipeline} from 'node:stream/promises';
import {Refusal, isRedacted, mediaFieldsSchema, reportFieldsSchema} from '@heemfolio/contract';
import {eq} from 'drizzle-orm';
import type {Response} from 'express';
import type {Context} from '../context';
import {findFile, type FileHead} from '../files/findFile';
import type {Handlers, Viewer} from '../http/handlers';
import {withMultipart} from './multipart';
import {openMedium, openThumbnail, type OpenedMedium} from './openMedia';
import {receiveUpload} from './receiveUpload';
import {reports} from './tables';
import {documentTarget, photoTarget, reportTarget} from './targets';

async function send(res: Response, {type, sizeBytes, content}: OpenedMedium): Promise<void> {
  // Until the first byte, a failing storage can still be answered with a problem document.
  await once(content, 'readable');
  if (res.destroyed) {
    content.destroy();
    return;
  }
  res.setHeader('Content-Type', type).setHeader('Content-Length', sizeBytes);
  await pipeline(content, res);
}

export function mediaRoutes(context: Context) {
  async function findReadableFile(viewer: Viewer, fileId: string): Promise<FileHead> {
    const file = await findFile(context.db, viewer, fileId);
    if (isRedacted(viewer.role, file.status)) {
      throw new Refusal('not_found');
    }
    return file;
  }

  return {
    uploadMedia: ({req, viewer, params}) =>
      withMultipart(req, mediaFieldsSchema, multipart => {
        const {fields} = multipart;
        const target = fields.docType
          ? documentTarget(fields, fields.docType)
          : photoTarget(fields.id, fields.roomId as string);
        return receiveUpload(context, {...multipart, viewer, fileId: params.id, target});
      }),

    uploadReport: ({req, viewer, params}) =>
      withMultipart(req, reportFieldsSchema, multipart => {
        const target = reportTarget(context, params.id, viewer.id);
        return receiveUpload(context, {...multipart, viewer, fileId: params.id, target});
      }),

    async downloadMedia({res, viewer, params, query}) {
      const file = await findReadableFile(viewer, params.id);
      const open = query.size === 'thumb' ? openThumbnail : openMedium;
      await send(res, await open(context, file, params.mediaRef));
    },

    async downloadReport({res, viewer, params}) {
      const file = await findReadableFile(viewer, params.id);
      const [report] = await context.db.select().from(reports).where(eq(reports.fileId, file.id));
      if (!report) {
        throw new Refusal('not_found');
      }
      await send(res, await openMedium(context, file, report.mediaRef));
    },
  } satisfies Partial<Handlers>;
}
