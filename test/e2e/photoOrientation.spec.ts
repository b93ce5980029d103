import sharp from 'sharp';
import {inspectPhoto} from './photoChecks';
import {expect, test} from './support';
import * as wizard from './wizardSteps';

// An F looks different in each of the eight orientations.
const LETTER = Buffer.from(
  '<svg xmlns="http://www.w3.org/2000/svg" width="2400" height="1200" viewBox="0 0 12 6"><path d="M0 0h12v6H0z" fill="white"/><path d="M1 0h9v1H3v1h4v1H3v2H1z"/></svg>',
);

async function pictureWith(orientation: number) {
  const buffer = await sharp(LETTER)
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '49/1 36/1 42/1'}})
    .withMetadata({orientation})
    .jpeg()
    .toBuffer();
  return {name: `${orientation}.jpg`, mimeType: 'image/jpeg', buffer};
}

test('all eight EXIF orientations arrive upright, reduced and without location data', async ({
  owner,
}) => {
  const pictures = await Promise.all([1, 2, 3, 4, 5, 6, 7, 8].map(pictureWith));
  await wizard.reachStep(owner, 'photos');
  await wizard.fillPhotos(owner, {Kitchen: pictures});
  await wizard.fillAvailability(owner);
  await wizard.consentAndSubmit(owner);
  const {id, rooms} = await wizard.receivedFile(owner, owner.api);

  for (const [index, {name, buffer}] of pictures.entries()) {
    expect(await inspectPhoto(buffer, buffer), `${name} as picked`).toMatchObject({
      isUpright: index === 0,
      hasMetadata: true,
    });
    const mediaRef = rooms[0]!.photos[index]!.mediaRef!;
    const stored = await owner.api.download('downloadMedia', {params: {id, mediaRef}, query: {}});
    const [width, height] = index < 4 ? [2_048, 1_024] : [1_024, 2_048];
    expect(await inspectPhoto(stored, buffer), name).toEqual({
      format: 'jpeg',
      width,
      height,
      isUpright: true,
      hasMetadata: false,
    });
  }
});
