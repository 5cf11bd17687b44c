// Builds the release bundles as Gradle and Xcode do, but needs neither SDK.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const MOBILE_DIRECTORY = path.resolve(__dirname, '..');
const REPOSITORY_ROOT = path.dirname(MOBILE_DIRECTORY);
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'build');
const PLATFORMS = ['android', 'ios'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

// Stand-ins and test logins exist only in these directories and in test files.
const NON_PRODUCTION_PATH = /^(mobile\/)?(dev|test|bench)\/|^(mobile|packages)\/.*\.test\.js$/;
const TEST_LOGIN = /[\w.-]+@[\w.-]+\.test\b/;

// The Firebase libraries are linked on iOS only when their plist is present.
const OPTIONAL_IOS_LIBRARY = /^@react-native-firebase\//;

function findPackageDirectory(name) {
  return path.dirname(require.resolve(`${name}/package.json`));
}

function runReactNativeCli(cliArguments) {
  const cliPath = path.join(findPackageDirectory('react-native'), 'cli.js');
  return execFileSync(process.execPath, [cliPath, ...cliArguments], {
    cwd: MOBILE_DIRECTORY,
    encoding: 'utf8',
  });
}

function assertAutolinking() {
  const {project, dependencies} = JSON.parse(runReactNativeCli(['config']));
  const libraries = Object.values(dependencies);

  for (const platform of PLATFORMS) {
    if (!project[platform]) throw new Error(`no ${platform} project was found`);

    const unlinkedNames = libraries
      .filter(library => !library.platforms[platform])
      .map(library => library.name);
    const missingNames = unlinkedNames.filter(
      name => platform !== 'ios' || !OPTIONAL_IOS_LIBRARY.test(name),
    );
    if (missingNames.length > 0)
      throw new Error(`not autolinked on ${platform}: ${missingNames.join(', ')}`);
    console.log(`${platform}: ${libraries.length - unlinkedNames.length} libraries autolinked`);
  }
}

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    ...process.argv.slice(2),
  ]);
  return bundlePath;
}

function assertProductionCodeOnly(bundlePath) {
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const sourcePaths = sources.map(source =>
    path.relative(REPOSITORY_ROOT, source).replaceAll(path.sep, '/'),
  );
  if (!sourcePaths.includes('mobile/index.js'))
    throw new Error(`the source map of ${bundlePath} does not list mobile/index.js`);

  const forbiddenPaths = sourcePaths.filter(sourcePath => NON_PRODUCTION_PATH.test(sourcePath));
  if (forbiddenPaths.length > 0)
    throw new Error(`${bundlePath} contains ${forbiddenPaths.join(', ')}`);

  const testLogin = fs.readFileSync(bundlePath, 'utf8').match(TEST_LOGIN);
  if (testLogin) throw new Error(`${bundlePath} contains the test login ${testLogin[0]}`);
}

function compileBytecode(bundlePath) {
  const hermescPath = path.join(
    findPackageDirectory('hermes-compiler'),
    'hermesc',
    HERMESC_PATHS[process.platform],
  );
  const bytecodePath = bundlePath.replace(/\.bundle$/, '.hbc');
  execFileSync(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
assertAutolinking();

for (const platform of PLATFORMS) {
  const bundlePath = buildBundle(platform);
  assertProductionCodeOnly(bundlePath);
  const {size} = fs.statSync(compileBytecode(bundlePath));
  console.log(`${platform}: ${(size / 1e6).toFixed(1)} MB of Hermes bytecode`);
}
