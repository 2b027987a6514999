import {parse as parseProject} from '@bacons/xcode/json';
import {XMLValidator} from 'fast-xml-parser';
import {spawnSync} from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import plist from 'plist';
import sharp from 'sharp';
import packageJson from '../../package.json';

const ASSET_DIRECTORY = 'ios/Cubulici/Images.xcassets';

function readText(filePath: string) {
  return readFileSync(filePath, 'utf8');
}

const projectText = readText('ios/Cubulici.xcodeproj/project.pbxproj');
const objects: Record<string, any> = parseProject(projectText).objects!;
const info: Record<string, any> = plist.parse(
  readText('ios/Cubulici/Info.plist'),
);

function findObject(type: string) {
  return Object.values(objects).find(({isa}) => isa === type);
}

function listPhaseFiles(phaseType: string) {
  return findObject(phaseType).files.map(
    (id: string) => objects[objects[id].fileRef],
  );
}

describe('the Xcode project', () => {
  it('defines every object that it refers to', () => {
    const referencedIds = new Set(projectText.match(/\b[0-9A-F]{24}\b/g));
    expect(referencedIds).toEqual(new Set(Object.keys(objects)));
  });

  it.each(['audio', 'fonts', 'pack'])(
    'bundles assets/%s as a folder reference',
    name => {
      expect(listPhaseFiles('PBXResourcesBuildPhase')).toContainEqual(
        expect.objectContaining({
          lastKnownFileType: 'folder',
          path: `../assets/${name}`,
        }),
      );
    },
  );

  it('bundles the privacy manifest', () => {
    expect(listPhaseFiles('PBXResourcesBuildPhase')).toContainEqual(
      expect.objectContaining({name: 'PrivacyInfo.xcprivacy'}),
    );
  });

  it('links AVFoundation, which the podspec of react-native-sound omits', () => {
    expect(listPhaseFiles('PBXFrameworksBuildPhase')).toContainEqual(
      expect.objectContaining({name: 'AVFoundation.framework'}),
    );
  });

  it('has the version of package.json', () => {
    const versions = new Set(
      projectText.match(/(?<=MARKETING_VERSION = )[\d.]+/g),
    );
    expect([...versions]).toEqual([packageJson.version]);
  });

  it('builds react-native-tts without BOOL * parameters, which throw on the New Architecture', () => {
    expect(
      readText('node_modules/react-native-tts/ios/TextToSpeech/TextToSpeech.m'),
    ).not.toContain('BOOL *');
  });
});

describe('the content pack build phase', () => {
  let projectDirectory: string;

  beforeEach(() => {
    projectDirectory = mkdtempSync(path.join(tmpdir(), 'cubulici-ios-'));
    mkdirSync(`${projectDirectory}/ios`);
    mkdirSync(`${projectDirectory}/assets/pack`, {recursive: true});
  });
  afterEach(() => rmSync(projectDirectory, {recursive: true}));

  function runPhase() {
    const phase = findObject('PBXNativeTarget')
      .buildPhases.map((id: string) => objects[id])
      .find(({name}) => name === 'Check content pack');
    return spawnSync(phase.shellPath, ['-c', phase.shellScript], {
      env: {SRCROOT: `${projectDirectory}/ios`},
      encoding: 'utf8',
    });
  }

  it('fails and names the command to run when the pack is missing', () => {
    expect(runPhase()).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('npm run content:build'),
    });
  });

  it('succeeds when the pack exists', () => {
    writeFileSync(`${projectDirectory}/assets/pack/catalog.json`, '{}');
    expect(runPhase().status).toBe(0);
  });
});

describe('Info.plist', () => {
  it('registers every font', () => {
    const fontPaths = readdirSync('assets/fonts').map(name => `fonts/${name}`);
    expect(info.UIAppFonts).toEqual([...fontPaths, 'MaterialDesignIcons.ttf']);
  });

  it('names a scene delegate that exists, which the iOS 27 SDK requires at launch', () => {
    const [{UISceneDelegateClassName}] =
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const className = UISceneDelegateClassName.replace(
      '$(PRODUCT_MODULE_NAME).',
      '',
    );
    expect(readText('ios/Cubulici/AppDelegate.swift')).toContain(
      `class ${className}: UIResponder, UIWindowSceneDelegate`,
    );
  });

  it('asks for no permission', () => {
    expect(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ).toEqual([]);
  });

  it('declares a Romanian app with a light theme', () => {
    expect(info).toMatchObject({
      CFBundleDisplayName: 'Cubulici',
      CFBundleDevelopmentRegion: 'ro',
      UIUserInterfaceStyle: 'Light',
    });
  });

  it('rotates on tablets only', () => {
    expect(info.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
    expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });
});

it('declares no tracking and no data collection', () => {
  expect(
    plist.parse(readText('ios/Cubulici/PrivacyInfo.xcprivacy')),
  ).toMatchObject({NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: []});
});

it('has an opaque icon of the declared size in each of the 18 slots', async () => {
  const directory = `${ASSET_DIRECTORY}/AppIcon.appiconset`;
  const {images} = JSON.parse(readText(`${directory}/Contents.json`));
  expect(images).toHaveLength(18);
  for (const {filename, size, scale} of images) {
    const expectedSize = parseFloat(size) * parseFloat(scale);
    expect(await sharp(`${directory}/${filename}`).metadata()).toMatchObject({
      width: expectedSize,
      height: expectedSize,
      hasAlpha: false,
    });
  }
});

it('has a well-formed launch screen that shows a bundled image', () => {
  const storyboard = readText('ios/Cubulici/LaunchScreen.storyboard');
  const imageName = storyboard.match(/ image="(\w+)"/)?.[1];
  expect(XMLValidator.validate(storyboard)).toBe(true);
  expect(readdirSync(ASSET_DIRECTORY)).toContain(`${imageName}.imageset`);
});
