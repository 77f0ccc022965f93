import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const LOGO_PATH = 'src/assets/logo.svg';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Doseline/Images.xcassets';
const BACKGROUND_COLOR = '#0B4F4A';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const SOURCE_SIZE_PX = 2048;

/** Sizes are in density-independent points. */
interface Icon {
  canvasSize: number;
  logoSize: number;
  style: 'opaque' | 'transparent' | 'monochrome';
}

const ANDROID_ICONS: [resourceType: string, name: string, icon: Icon][] = [
  ['mipmap', 'ic_launcher', { canvasSize: 48, logoSize: 36, style: 'opaque' }],
  ['mipmap', 'ic_launcher_foreground', { canvasSize: 108, logoSize: 56, style: 'transparent' }],
  ['mipmap', 'ic_launcher_monochrome', { canvasSize: 108, logoSize: 56, style: 'monochrome' }],
  ['drawable', 'ic_notification', { canvasSize: 24, logoSize: 24, style: 'monochrome' }],
  // The system splash screen scales its icon to 288 dp.
  ['drawable', 'launch_logo', { canvasSize: 288, logoSize: 96, style: 'transparent' }],
];

/** White where the logo is light, and transparent elsewhere: Android uses only the alpha channel. */
async function convertToMonochrome(logo: Buffer): Promise<Buffer> {
  const mask = await sharp(logo).flatten().threshold().toColorspace('b-w').toBuffer();
  const size = { width: SOURCE_SIZE_PX, height: SOURCE_SIZE_PX };
  return sharp({ create: { ...size, channels: 3, background: 'white' } })
    .joinChannel(mask)
    .png()
    .toBuffer();
}

async function writeIcon(outputPath: string, icon: Icon, scale: number): Promise<void> {
  const colorLogo = await sharp(LOGO_PATH).resize(SOURCE_SIZE_PX).png().toBuffer();
  const logo = icon.style === 'monochrome' ? await convertToMonochrome(colorLogo) : colorLogo;
  const input = await sharp(logo)
    .resize(icon.logoSize * scale)
    .toBuffer();

  const isOpaque = icon.style === 'opaque';
  const size = { width: icon.canvasSize * scale, height: icon.canvasSize * scale };
  const background = isOpaque ? BACKGROUND_COLOR : 'transparent';
  const image = sharp({ create: { ...size, channels: 4, background } }).composite([{ input }]);

  await mkdir(path.dirname(outputPath), { recursive: true });
  // The App Store rejects an icon that has an alpha channel.
  await (isOpaque ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(outputPath);
}

async function generateIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const [resourceType, name, icon] of ANDROID_ICONS) {
      const directory = `${ANDROID_RESOURCE_DIRECTORY}/${resourceType}-${density}`;
      await writeIcon(`${directory}/${name}.png`, icon, scale);
    }
  }

  await writeIcon(
    `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    { canvasSize: 1024, logoSize: 768, style: 'opaque' },
    1,
  );
  for (const scale of [2, 3]) {
    await writeIcon(
      `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      { canvasSize: 96, logoSize: 96, style: 'transparent' },
      scale,
    );
  }
}

void generateIcons();
