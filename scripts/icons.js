// Draws both projects' icons and launch images from assets/art/mark.svg.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ROOT = path.join(import.meta.dirname, '..');
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Civar/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const INK = '#2B2B2B';

const mark = await readFile(path.join(ROOT, 'assets/art/mark.svg'), 'utf8');
const [defs] = mark.match(/<defs>.*<\/defs>/s);
const [tile] = mark.match(/<rect .*?\/>/s);
const [pin] = mark.match(/<g .*<\/g>/s);

const buildTile = radius => tile.replace(/rx="\d+"/, `rx="${radius}"`);
const buildPin = colour => pin.replaceAll(INK, colour);

/** The mark's 100-unit square, `span` points wide, amid a canvas of `size`. */
function renderImage({ shapes, size, span = size }, scale = 1) {
  const view = (100 * size) / span;
  const corner = (100 - view) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg"
    width="${size * scale}" height="${size * scale}"
    viewBox="${corner} ${corner} ${view} ${view}">${defs}${shapes}</svg>`;
  return sharp(Buffer.from(svg));
}

async function writePng(name, image) {
  const file = path.join(ROOT, `${name}.png`);
  await mkdir(path.dirname(file), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(file);
}

const ANDROID_IMAGES = {
  mipmap: {
    ic_launcher: { shapes: tile + pin, size: 48, span: 44 },
    ic_launcher_round: { shapes: buildTile(50) + pin, size: 48, span: 44 },
    ic_launcher_background: { shapes: buildTile(0), size: 108 },
    ic_launcher_foreground: { shapes: pin, size: 108, span: 72 },
  },
  drawable: {
    ic_notification: { shapes: buildPin('#FFFFFF'), size: 24, span: 32 },
    launch_mark: { shapes: tile + pin, size: 288, span: 128 },
  },
};

for (const [kind, images] of Object.entries(ANDROID_IMAGES)) {
  for (const [name, image] of Object.entries(images)) {
    for (const [density, scale] of Object.entries(DENSITIES)) {
      await writePng(
        `${ANDROID}/${kind}-${density}/${name}`,
        renderImage(image, scale),
      );
    }
  }
}

// The App Store refuses an alpha channel in the main icon. The dark one keeps
// it, since iOS supplies that background.
const appIcon = shapes => renderImage({ shapes, size: 1024 });
const IOS_ICONS = {
  light: appIcon(buildTile(0) + pin).flatten(),
  dark: appIcon(buildPin('#FF9A3E')),
  tinted: appIcon(buildPin('#D9D9D9')).flatten(),
};

for (const [name, image] of Object.entries(IOS_ICONS)) {
  await writePng(`${IOS}/AppIcon.appiconset/${name}`, image);
}
for (const scale of [2, 3]) {
  const image = renderImage({ shapes: tile + pin, size: 128 }, scale);
  await writePng(`${IOS}/LaunchMark.imageset/mark@${scale}x`, image);
}
