import {act, renderHook, waitFor} from '@testing-library/react-native';
import {createFakeDevice} from '../../test/app/fakeDevice';
import {RuntimeContext} from '../runtime/RuntimeContext';
import {usePdfIntake} from './usePdfIntake';

// Jest cannot run the dynamic import of the PDF library.
jest.mock('../services/documents.service', () => ({
  splitPagesBySize: pages => [pages],
  createPdf: async () => ({path: 'draft/scan.pdf'}),
}));

const PAGE = {id: 'page', path: 'draft/page.jpg', thumbnailPath: 'draft/page-thumbnail.jpg'};

/** Saves a resumed scan of one page. Its record stays on disk until `finishWrite` is called. */
async function saveScan() {
  const device = createFakeDevice();
  device.state.files.set(PAGE.path, new Uint8Array(1)).set(PAGE.thumbnailPath, new Uint8Array(1));
  let finishWrite;
  const write = new Promise(resolve => (finishWrite = resolve));
  const request = {title: 'Plans', folder: 'draft', onPdf: jest.fn(), onPagesChange: () => write};
  const {result} = renderHook(usePdfIntake, {
    wrapper: ({children}) => <RuntimeContext value={{device}}>{children}</RuntimeContext>,
  });

  act(() => result.current.start('any', request, [PAGE]));
  await act(async () => result.current.runAction('savePages'));
  await waitFor(() => expect(request.onPdf).toHaveBeenCalled());
  return {finishWrite, listPaths: () => [...device.state.files.keys()]};
}

it('keeps the pages of a saved scan while its stored record refers to them', async () => {
  const {listPaths} = await saveScan();

  expect(listPaths()).toEqual([PAGE.path, PAGE.thumbnailPath]);
});

it('deletes the pages of a saved scan once its record is removed', async () => {
  const {finishWrite, listPaths} = await saveScan();

  finishWrite();

  await waitFor(() => expect(listPaths()).toEqual([]));
});
