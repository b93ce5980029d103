import {mkdir} from 'node:fs/promises';
import {dirname} from 'node:path';
import sharp from 'sharp';
import {colors} from '../src/theme/tokens';

const MARK = 'src/assets/icon.svg';
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Heemfolio/Images.xcassets';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const LAUNCH_POINTS = 120;

/** Both are shares of the picture's side. Without `corner` there is no navy ground. */
interface Shape {
  mark: number;
  corner?: number;
}

const SQUARE: Shape = {mark: 0.76, corner: 0};
const ROUNDED: Shape = {...SQUARE, corner: 0.22};
/** Launchers may crop all but the middle 66 of 108 points. */
const ADAPTIVE: Shape = {mark: 0.5};
const SILHOUETTE: Shape = {mark: 1};

async function draw(file: string, side: number, {mark, corner}: Shape): Promise<void> {
  const fill = corner === undefined ? 'none' : colors.navy;
  const ground = `<svg width="${side}" height="${side}"><rect width="100%" height="100%" rx="${(corner ?? 0) * side}" fill="${fill}"/></svg>`;
  const input = await sharp(MARK)
    .resize(Math.round((side * mark) / 2) * 2)
    .toBuffer();
  const picture = sharp(Buffer.from(ground)).composite([{input}]);

  await mkdir(dirname(file), {recursive: true});
  // The App Store refuses an icon with an alpha channel.
  await (corner === 0 ? picture.removeAlpha() : picture).png({compressionLevel: 9}).toFile(file);
}

for (const [density, scale] of Object.entries(DENSITIES)) {
  await draw(`${ANDROID}/mipmap-${density}/ic_launcher.png`, 48 * scale, ROUNDED);
  await draw(`${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`, 108 * scale, ADAPTIVE);
  await draw(`${ANDROID}/drawable-${density}/ic_notification.png`, 24 * scale, SILHOUETTE);
  await draw(`${ANDROID}/drawable-${density}/launch_icon.png`, LAUNCH_POINTS * scale, ROUNDED);
}

// Xcode makes every other size from this one.
await draw(`${IOS}/AppIcon.appiconset/icon.png`, 1024, SQUARE);
for (const scale of [2, 3]) {
  await draw(`${IOS}/LaunchIcon.imageset/launch@${scale}x.png`, LAUNCH_POINTS * scale, ROUNDED);
}
