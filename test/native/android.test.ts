import {XMLParser} from 'fast-xml-parser';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import packageJson from '../../package.json';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;

function readText(filePath: string) {
  return readFileSync(filePath, 'utf8');
}

function readXml(filePath: string) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: tagName => ['uses-permission', 'exclude'].includes(tagName),
  });
  const shouldValidate = true;
  return parser.parse(readText(filePath), shouldValidate);
}

const mainManifest = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`).manifest;
const buildScript = readText('android/app/build.gradle');

describe('privacy', () => {
  it('leaves the release with no permission from the app or an npm library', () => {
    const manifestPaths = [
      `${MAIN_DIRECTORY}/AndroidManifest.xml`,
      'android/app/src/release/AndroidManifest.xml',
      ...Object.keys(packageJson.dependencies).flatMap(name =>
        ['AndroidManifest.xml', 'AndroidManifestNew.xml'].map(
          fileName => `node_modules/${name}/android/src/main/${fileName}`,
        ),
      ),
    ].filter(manifestPath => existsSync(manifestPath));
    const permissions = manifestPaths.flatMap(
      manifestPath => readXml(manifestPath).manifest['uses-permission'] ?? [],
    );
    const removedNames = permissions
      .filter(({node}) => node === 'remove')
      .map(({name}) => name);
    expect(removedNames).toContain('android.permission.INTERNET');
    expect(
      permissions.filter(({name}) => !removedNames.includes(name)),
    ).toEqual([]);
  });

  it('disables backup', () => {
    expect(mainManifest.application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes the app data from %s',
    section => {
      const rules = readXml(
        `${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`,
      )['data-extraction-rules'];
      for (const domain of [
        'root',
        'file',
        'database',
        'sharedpref',
        'external',
      ]) {
        expect(rules[section].exclude).toContainEqual({domain, path: '.'});
      }
    },
  );

  it('depends on no billing, advertising or analytics library', () => {
    const dependencyNames = [
      ...Object.keys(packageJson.dependencies),
      ...(buildScript.match(/implementation.*/g) ?? []),
    ];
    const pattern =
      /\b(billing|iap|purchases|ads|admob|analytics|firebase|sentry)\b/i;
    expect(dependencyNames.filter(name => pattern.test(name))).toEqual([]);
  });
});

describe('the build script', () => {
  it('bundles assets/ as the root of the assets', () => {
    expect(buildScript).toContain(
      'assetsDirectory = rootProject.file("../assets")',
    );
    expect(buildScript).toContain('assets.srcDir assetsDirectory');
  });

  it('stores clips uncompressed', () => {
    expect(buildScript).toContain('noCompress "mp3"');
  });

  it('checks for the pack before every build', () => {
    expect(buildScript).toContain(
      'tasks.named("preBuild") { dependsOn checkContentPack }',
    );
  });

  it('reads the release passwords from the environment', () => {
    expect(buildScript.match(/(store|key)Password .*/g)).toEqual([
      'storePassword System.getenv("CUBULICI_KEYSTORE_PASSWORD")',
      'keyPassword System.getenv("CUBULICI_KEY_PASSWORD")',
    ]);
  });

  it("adds WebP support at React Native's Fresco version", () => {
    const versions = readText(
      'node_modules/react-native/gradle/libs.versions.toml',
    );
    const frescoVersion = versions.match(/^fresco = "(.+)"$/m)?.[1];
    expect(buildScript).toContain(
      `com.facebook.fresco:webpsupport:${frescoVersion}`,
    );
  });

  it('has the version of package.json', () => {
    expect(buildScript).toContain(`versionName "${packageJson.version}"`);
  });
});

describe('the app', () => {
  it('can see the speech engines', () => {
    expect(mainManifest.queries.intent.action.name).toBe(
      'android.intent.action.TTS_SERVICE',
    );
  });

  it('resizes for the keyboard', () => {
    expect(mainManifest.application.activity.windowSoftInputMode).toBe(
      'adjustResize',
    );
  });

  it('has a light theme', () => {
    expect(
      readXml(`${RESOURCE_DIRECTORY}/values/styles.xml`).resources.style,
    ).toContainEqual(
      expect.objectContaining({
        name: 'AppTheme',
        parent: 'Theme.AppCompat.Light.NoActionBar',
      }),
    );
  });

  it('installs the fragment factory of react-native-screens', () => {
    expect(
      readText(`${MAIN_DIRECTORY}/java/ro/cubulici/app/MainActivity.kt`),
    ).toContain('fragmentFactory = RNScreensFragmentFactory()');
  });

  it('has an adaptive icon with a monochrome layer', () => {
    const icon = readXml(
      `${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/ic_launcher.xml`,
    )['adaptive-icon'];
    expect(Object.keys(icon)).toEqual([
      'background',
      'foreground',
      'monochrome',
    ]);
  });

  it('has a file for every image and XML resource that it refers to', () => {
    const resourcePaths = readdirSync(RESOURCE_DIRECTORY, {
      recursive: true,
      encoding: 'utf8',
    });
    const definedNames = resourcePaths.map(resourcePath =>
      resourcePath.replace(/^([a-z]+)[^/]*\/(\w+)\..*$/, '@$1/$2'),
    );
    const documents = resourcePaths
      .filter(resourcePath => resourcePath.endsWith('.xml'))
      .map(resourcePath => readXml(`${RESOURCE_DIRECTORY}/${resourcePath}`));
    // AppCompat defines the names that start with abc_.
    const referencedNames = JSON.stringify([mainManifest, documents]).match(
      /@(drawable|mipmap|xml)\/(?!abc_)\w+/g,
    );
    expect(definedNames).toEqual(expect.arrayContaining(referencedNames!));
  });

  it('builds react-native-tts without jcenter, which Gradle 9 lacks', () => {
    expect(
      readText('node_modules/react-native-tts/android/build.gradle'),
    ).not.toContain('jcenter');
  });
});
