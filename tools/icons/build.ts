import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp, {type Sharp} from 'sharp';
import {
  ADAPTIVE_ICON_SIZE_DP,
  createAdaptiveLayers,
  createIcon,
  createLaunchArtwork,
  LAUNCH_SIZE_DP,
  type Artwork,
} from './artwork';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITY_SCALES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const LEGACY_ICON_SIZE_DP = 48;
const LEGACY_ICON_CORNER_RADIUS = 8;

const IOS_ASSET_DIRECTORY = 'ios/Cubulici/Images.xcassets';
const IOS_ICON_SLOTS = [
  {idiom: 'iphone', sizes: [20, 29, 40, 60], scales: [2, 3]},
  {idiom: 'ipad', sizes: [20, 29, 40, 76], scales: [1, 2]},
  {idiom: 'ipad', sizes: [83.5], scales: [2]},
  {idiom: 'ios-marketing', sizes: [1024], scales: [1]},
];

/** Rendering larger and scaling down keeps the cells even at sizes that they do not divide. */
const RENDER_SIZE_PX = 3840;

function renderArtwork({size, elements}: Artwork, sizePx: number): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${RENDER_SIZE_PX}" height="${RENDER_SIZE_PX}" viewBox="0 0 ${size} ${size}">${elements}</svg>`;
  return sharp(Buffer.from(svg)).resize(sizePx, sizePx, {
    fastShrinkOnLoad: false,
  });
}

async function writeImage(filePath: string, image: Sharp): Promise<void> {
  await mkdir(path.dirname(filePath), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(filePath);
}

function writeAssetIndex(directory: string, images: object[]): Promise<void> {
  const contents = {images, info: {author: 'xcode', version: 1}};
  return writeFile(
    `${directory}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

async function writeAndroidImages(launchArtwork: Artwork): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    const iconPath = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher`;
    await writeImage(
      `${iconPath}.png`,
      renderArtwork(
        createIcon(LEGACY_ICON_CORNER_RADIUS),
        LEGACY_ICON_SIZE_DP * scale,
      ),
    );
    for (const [name, layer] of Object.entries(createAdaptiveLayers())) {
      await writeImage(
        `${iconPath}_${name}.png`,
        renderArtwork(layer, ADAPTIVE_ICON_SIZE_DP * scale),
      );
    }
    await writeImage(
      `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}/launch_image.png`,
      renderArtwork(launchArtwork, LAUNCH_SIZE_DP * scale),
    );
  }
}

async function writeIosIcons(): Promise<void> {
  const directory = `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset`;
  const images = [];
  for (const {idiom, sizes, scales} of IOS_ICON_SLOTS) {
    for (const size of sizes) {
      for (const scale of scales) {
        const filename = `icon-${size * scale}.png`;
        // The App Store rejects an icon with an alpha channel.
        await writeImage(
          `${directory}/${filename}`,
          renderArtwork(createIcon(0), size * scale).removeAlpha(),
        );
        images.push({
          filename,
          idiom,
          scale: `${scale}x`,
          size: `${size}x${size}`,
        });
      }
    }
  }
  await writeAssetIndex(directory, images);
}

async function writeIosLaunchImages(launchArtwork: Artwork): Promise<void> {
  const directory = `${IOS_ASSET_DIRECTORY}/LaunchArtwork.imageset`;
  const images = [];
  for (const scale of [1, 2, 3]) {
    const filename = `launch@${scale}x.png`;
    await writeImage(
      `${directory}/${filename}`,
      renderArtwork(launchArtwork, LAUNCH_SIZE_DP * scale),
    );
    images.push({filename, idiom: 'universal', scale: `${scale}x`});
  }
  await writeAssetIndex(directory, images);
}

async function buildIcons(): Promise<void> {
  const launchArtwork = await createLaunchArtwork();
  await writeAndroidImages(launchArtwork);
  await writeIosIcons();
  await writeIosLaunchImages(launchArtwork);
  console.log(
    `Wrote the icons and launch images to ${ANDROID_RESOURCE_DIRECTORY} and ${IOS_ASSET_DIRECTORY}`,
  );
}

buildIcons();
