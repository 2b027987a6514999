import {readFile, readFileAssets} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {createContentSource} from './createContentSource';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: '/Apps #1/Cubulici.app',
  readFile: jest.fn(),
  readFileAssets: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

describe.each([
  {
    platform: 'android',
    readNativeFile: readFileAssets,
    expectedPath: 'pack/catalog.json',
    expectedUri: 'asset:///pack/images/star.webp',
  },
  {
    platform: 'ios',
    readNativeFile: readFile,
    expectedPath: '/Apps #1/Cubulici.app/pack/catalog.json',
    expectedUri: 'file:///Apps%20%231/Cubulici.app/pack/images/star.webp',
  },
] as const)(
  'on $platform',
  ({platform, readNativeFile, expectedPath, expectedUri}) => {
    beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

    it('reads a pack file from the app bundle as UTF-8', async () => {
      const text = '„Țopi” învață: ă â î ș ț, 50% + ½ %41 \u{1F955}\n';
      jest
        .mocked(readNativeFile)
        .mockResolvedValue(Buffer.from(text).toString('base64'));
      await expect(
        createContentSource().readPackFile('catalog.json'),
      ).resolves.toBe(text);
      expect(readNativeFile).toHaveBeenCalledWith(expectedPath, 'base64');
    });

    it('addresses an image inside the app bundle', () => {
      expect(createContentSource().getImageSource('star')).toEqual({
        uri: expectedUri,
      });
    });
  },
);
