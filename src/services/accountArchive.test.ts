import {expect, test} from 'vitest';
import {createPdfBytes} from '../../test/app/support/draftFixtures';
import {createReceivedFile} from '../../test/app/support/scenarios';
import {startSignedInApp} from '../../test/app/support/testApp';
import {MAX_ARCHIVE_BYTES, saveAccountArchive} from './accountArchive';

test('an archive that would not fit in memory is not downloaded', async () => {
  const app = await startSignedInApp();
  const pdfs = [createPdfBytes(MAX_ARCHIVE_BYTES / 2), createPdfBytes(MAX_ARCHIVE_BYTES / 2)];
  const {id} = await createReceivedFile(app, {pdfs});
  const parts = {...app.device, api: app.account.api, directory: 'cache'};
  expect(await app.waitFor(saveAccountArchive(parts, [id]))).toBe('too_large');
  expect(app.network.listRequests('exportAccount')).toEqual([]);
});
