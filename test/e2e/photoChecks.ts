import sharp, {type Sharp} from 'sharp';

const SKETCH_SIDE = 96;

/** Eight ways to hold a picture, the upright one first. */
const POSES = [false, true].flatMap(isMirrored =>
  [0, 90, 180, 270].map(angle => ({isMirrored, angle})),
);

function downsampleImage(picture: Sharp) {
  return picture
    .resize(SKETCH_SIDE, SKETCH_SIDE, {fit: 'fill'})
    .flatten()
    .greyscale()
    .png()
    .toBuffer();
}

/** Judges a stored photo against its original, which sharp turns upright independently of the app. */
export async function inspectPhoto(stored: Uint8Array, original: Uint8Array) {
  const {width, height, format, exif, xmp, iptc} = await sharp(stored).metadata();
  const actual = await sharp(await downsampleImage(sharp(stored)))
    .raw()
    .toBuffer();
  const upright = await downsampleImage(sharp(original).autoOrient());
  const [distance, ...others] = await Promise.all(
    POSES.map(async ({isMirrored, angle}) => {
      const posed = await sharp(upright).flop(isMirrored).rotate(angle).raw().toBuffer();
      return posed.reduce((sum, shade, index) => sum + Math.abs(shade - actual[index]!), 0);
    }),
  );
  return {
    format,
    width,
    height,
    isUpright: distance! < Math.min(...others),
    hasMetadata: Boolean(exif ?? xmp ?? iptc),
  };
}
