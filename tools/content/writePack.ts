import {existsSync, readdirSync} from 'node:fs';
import {
  copyFile,
  mkdir,
  mkdtemp,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {packPaths} from '../../src/domain/content/pack';
import type {Pack} from './createPack';

const PICTURE_SIZE = 256;

async function writePicture(
  sourcePath: string,
  outputPath: string,
): Promise<void> {
  if (path.extname(sourcePath) === '.webp') {
    await copyFile(sourcePath, outputPath);
    return;
  }
  try {
    await sharp(sourcePath)
      .resize(PICTURE_SIZE, PICTURE_SIZE, {
        fit: 'contain',
        background: 'transparent',
      })
      .webp({quality: 90})
      .toFile(outputPath);
  } catch (error) {
    throw new Error(`${sourcePath}: ${(error as Error).message}`);
  }
}

async function writeFiles(pack: Pack, directory: string): Promise<void> {
  async function prepareOutputPath(packPath: string): Promise<string> {
    const outputPath = path.join(directory, packPath);
    await mkdir(path.dirname(outputPath), {recursive: true});
    return outputPath;
  }

  for (const [packPath, text] of pack.jsonTexts) {
    await writeFile(await prepareOutputPath(packPath), text);
  }
  for (const [packPath, sourcePath] of pack.pictureSourcePaths) {
    await writePicture(sourcePath, await prepareOutputPath(packPath));
  }
}

/** Replaces the pack in `outputDirectory` only after every new file is written. */
export async function writePack(
  pack: Pack,
  outputDirectory: string,
): Promise<void> {
  await mkdir(outputDirectory, {recursive: true});
  if (
    readdirSync(outputDirectory).length > 0 &&
    !existsSync(path.join(outputDirectory, packPaths.catalog))
  ) {
    throw new Error(
      `Output directory ${outputDirectory} is neither empty nor a content pack.`,
    );
  }
  const stagingDirectory = await mkdtemp(
    `${path.resolve(outputDirectory)}-staging-`,
  );
  try {
    const nextDirectory = path.join(stagingDirectory, 'next');
    await writeFiles(pack, nextDirectory);
    await rename(outputDirectory, path.join(stagingDirectory, 'previous'));
    await rename(nextDirectory, outputDirectory);
  } finally {
    await rm(stagingDirectory, {recursive: true});
  }
}
