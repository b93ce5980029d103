import {mkdir} from 'node:fs/promises';
import {dirname} from 'node:path';
import sharp from 'sharp';
import {colors} from '../src/theme/tokens';

const LOGO_PATH = 'src/assets/icon.svg';
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Heemfolio/Images.xcassets';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const LAUNCH_POINTS = 120;

/** Ratios are relative to the icon's width. Without `cornerRatio` the background is transparent. */
interface IconStyle {
  logoRatio: number;
  cornerRatio?: number;
  isWhite?: boolean;
}

const SQUARE: IconStyle = {logoRatio: 0.76, cornerRatio: 0};
const ROUNDED: IconStyle = {...SQUARE, cornerRatio: 0.22};
/** Launchers may crop all but the middle 66 of 108 points. */
const ADAPTIVE: IconStyle = {logoRatio: 0.5};
/** Android expects notification icons in white on transparent, and tints them itself. */
const NOTIFICATION: IconStyle = {logoRatio: 1, isWhite: true};

async function drawIcon(outputPath: string, width: number, style: IconStyle): Promise<void> {
  const {logoRatio, cornerRatio, isWhite} = style;
  const fill = cornerRatio === undefined ? 'none' : colors.navy;
  const background = `<svg width="${width}" height="${width}"><rect width="100%" height="100%" rx="${(cornerRatio ?? 0) * width}" fill="${fill}"/></svg>`;
  const logo = sharp(LOGO_PATH).resize(Math.round((width * logoRatio) / 2) * 2);
  const input = await (isWhite ? logo.linear(0, 255) : logo).toBuffer();
  const icon = sharp(Buffer.from(background)).composite([{input}]);

  await mkdir(dirname(outputPath), {recursive: true});
  // The App Store refuses an icon with an alpha channel.
  await (cornerRatio === 0 ? icon.removeAlpha() : icon)
    .png({compressionLevel: 9})
    .toFile(outputPath);
}

for (const [density, scale] of Object.entries(DENSITIES)) {
  await drawIcon(`${ANDROID}/mipmap-${density}/ic_launcher.png`, 48 * scale, ROUNDED);
  await drawIcon(`${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`, 108 * scale, ADAPTIVE);
  await drawIcon(`${ANDROID}/drawable-${density}/ic_notification.png`, 24 * scale, NOTIFICATION);
  await drawIcon(`${ANDROID}/drawable-${density}/launch_icon.png`, LAUNCH_POINTS * scale, ROUNDED);
}

// Xcode makes every other size from this one.
await drawIcon(`${IOS}/AppIcon.appiconset/icon.png`, 1024, SQUARE);
for (const scale of [2, 3]) {
  await drawIcon(`${IOS}/LaunchIcon.imageset/launch@${scale}x.png`, LAUNCH_POINTS * scale, ROUNDED);
}
