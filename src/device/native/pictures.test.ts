import {native, nativeError} from '../../../test/native/support/nativeModules';
import {gallery} from './gallery';
import {imageResizer} from './imageResizer';
import {scanner} from './scanner';

describe('gallery', () => {
  const {launchImageLibrary} = native.ImagePicker;
  const answer = (result: object) =>
    launchImageLibrary.mockImplementationOnce((_options, done) => done(result));

  it('gives the chosen pictures, up to the limit', async () => {
    answer({assets: [{uri: 'file:///tmp/1.jpg', fileName: 'IMG_1.HEIC', type: 'image/jpg'}]});
    expect(await gallery.pick(7)).toEqual([{uri: 'file:///tmp/1.jpg', name: 'IMG_1.HEIC'}]);
    expect(launchImageLibrary.mock.calls[0][0]).toMatchObject({selectionLimit: 7});
  });

  it('gives none when cancelled', async () => {
    answer({didCancel: true});
    expect(await gallery.pick(1)).toEqual([]);
  });

  it('rejects on failure, although the library resolves', async () => {
    answer({errorCode: 'others', errorMessage: 'Unsupported file type'});
    await expect(gallery.pick(1)).rejects.toThrow('others');
  });
});

describe('scanner', () => {
  const {scanDocument} = native.DocumentScanner;

  it.each([
    [
      {status: 'success', scannedImages: ['file:///1.jpg']},
      {outcome: 'scanned', pageUris: ['file:///1.jpg']},
    ],
    [{status: 'success', scannedImages: []}, {outcome: 'cancelled'}],
    [{status: 'cancel'}, {outcome: 'cancelled'}],
  ])('understands %j', async (answer, outcome) => {
    scanDocument.mockResolvedValueOnce(answer);
    expect(await scanner.scan()).toEqual(outcome);
  });

  it('says when the phone cannot scan', async () => {
    scanDocument.mockRejectedValueOnce(nativeError('document scan error'));
    expect(await scanner.scan()).toEqual({outcome: 'unavailable'});
  });
});

it('resizes to a JPEG without metadata, never enlarging', async () => {
  const {createResizedImage} = native.ImageResizer;
  const resized = {uri: 'file:///cache/2.JPEG', width: 1536, height: 2048};
  createResizedImage.mockResolvedValueOnce({...resized, path: '/cache/2.JPEG', size: 9});

  expect(await imageResizer.toJpeg('file:///1.heic', {longEdge: 2048, quality: 80})).toEqual(
    resized,
  );
  const [source, width, height, format, quality, mode, onlyScaleDown, rotation, , keepMeta] =
    createResizedImage.mock.calls[0];
  expect([source, width, height, format, quality]).toEqual([
    'file:///1.heic',
    2048,
    2048,
    'JPEG',
    80,
  ]);
  expect({mode, onlyScaleDown, rotation, keepMeta}).toEqual({
    mode: 'contain',
    onlyScaleDown: true,
    rotation: 0,
    keepMeta: false,
  });
});
