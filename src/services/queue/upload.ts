import {DOCUMENT_TYPE, PHOTO_TYPE, Refusal, type MediaReceipt} from '@heemfolio/contract';
import type {Backend, CallOptions, UploadOptions} from '../../api/backend';
import type {LocalFiles} from '../../device/localFiles';
import type {QueueItem} from '../../types/queue.types';
import {LocalCopyError} from './retry';

function send(
  api: Backend,
  fileId: string,
  {media, target}: QueueItem,
  options: CallOptions,
): Promise<MediaReceipt> {
  const params = {id: fileId};
  const identity = {id: media.id, sha256: media.sha256};
  const upload: UploadOptions = {
    ...options,
    file: {path: media.path, mimeType: target.kind === 'photo' ? PHOTO_TYPE : DOCUMENT_TYPE},
  };
  switch (target.kind) {
    case 'photo':
      return api.upload(
        'uploadMedia',
        {params, body: {...identity, roomId: target.roomId}},
        upload,
      );
    case 'report':
      return api.upload(
        'uploadReport',
        {params, body: {...identity, expectedVersion: target.expectedVersion}},
        upload,
      );
    case 'document': {
      const {documentId, docType, otherKind, title, pages} = target;
      const naming = {docType, otherKind: otherKind ?? undefined, title: title ?? undefined};
      return api.upload(
        'uploadMedia',
        {params, body: {...identity, ...naming, documentId, pages}},
        upload,
      );
    }
  }
}

/** Resolves only once the server has acknowledged these very bytes. */
export async function uploadItem(
  {api, files}: {api: Backend; files: LocalFiles},
  fileId: string,
  item: QueueItem,
  options: CallOptions,
): Promise<void> {
  const {path, sizeBytes, sha256} = item.media;
  // On iOS, a request for a missing file never ends.
  if ((await files.sizeOf(path)) !== sizeBytes) {
    throw new LocalCopyError();
  }
  const receipt = await send(api, fileId, item, options).catch(async (error: unknown) => {
    const isMismatch = error instanceof Refusal && error.code === 'checksum_mismatch';
    throw isMismatch && (await files.sha256(path)) !== sha256 ? new LocalCopyError() : error;
  });
  if (receipt.sizeBytes !== sizeBytes || receipt.sha256 !== sha256) {
    throw new Refusal('checksum_mismatch');
  }
}
