import {isIos, native, nativeError} from '../../../test/native/support/nativeModules';
import {gallery} from './gallery';
import {imageResizer} from './imageResizer';
import {scanner} from './scanner';

describe('gallery', () => {
  const {launchImageLibrary} = native.ImagePicker;
  const answer = (result: object) =>
    launchImageLibrary.mockImplementationOnce((_options, done) => done(result));

  it('gives the chosen pictures, up to the limit', async () => {
    answer({assets: [{uri: 'file:///tmp/1.jpg', fileName: '1.jpg', type: 'image/jpg'}]});
    expect(await gallery.pick(7)).toMatchObject([{uri: 'file:///tmp/1.jpg'}]);
    expect(launchImageLibrary.mock.calls[0][0]).toMatchObject({selectionLimit: 7});
  });

  it("returns Android's file name, and omits the random one from iOS", async () => {
    const fileName = isIos ? '0F8FAD5B-D9CB-469F-A165-70867728950E.jpg' : 'kitchen.jpg';
    answer({assets: [{uri: 'file:///tmp/1.jpg', fileName}]});
    expect(await gallery.pick(1)).toMatchObject([{name: isIos ? '' : 'kitchen.jpg'}]);
  });

  it('presents a picker that cannot be swiped down', async () => {
    answer({didCancel: true});
    await gallery.pick(1);
    expect(launchImageLibrary.mock.calls[0][0].presentationStyle).toBe('fullScreen');
  });

  it('ignores a second call while the first selection is loading', async () => {
    const firstPick = gallery.pick(1);
    expect(await gallery.pick(1)).toEqual([]);
    expect(launchImageLibrary).toHaveBeenCalledTimes(1);

    const [[, callback]] = launchImageLibrary.mock.calls;
    callback({assets: [{uri: 'file:///tmp/1.jpg'}]});
    expect(await firstPick).toHaveLength(1);
  });

  it('opens again after a failure', async () => {
    answer({errorCode: 'others'});
    await expect(gallery.pick(1)).rejects.toThrow();

    answer({assets: [{uri: 'file:///tmp/1.jpg'}]});
    expect(await gallery.pick(1)).toHaveLength(1);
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
