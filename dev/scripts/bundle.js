// Runs every phone build step that needs no platform SDK: autolinking, codegen,
// the Metro release bundle and Hermes bytecode, for Android and iOS.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../../package.json');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/bundle');
const CLI_PATH = path.join(MODULES_DIRECTORY, 'react-native/cli.js');
const CODEGEN_PATH = path.join(
  MODULES_DIRECTORY,
  'react-native/scripts/generate-codegen-artifacts.js',
);
const HERMESC_PATH = path.join(
  MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const ENTRY_FILE = 'index.js';
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench'];
const BYTES_PER_MEGABYTE = 1e6;
const BYTECODE_LIMIT_BYTES = 5 * BYTES_PER_MEGABYTE;

/** Returns stdout. A non-zero exit throws an error that includes stderr. */
function runCommand(command, commandArguments) {
  return execFileSync(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}

function formatMegabytes(byteCount) {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

function hasNativeCode(packageName) {
  return fs
    .readdirSync(path.join(MODULES_DIRECTORY, packageName))
    .some(name => name === 'android' || name.endsWith('.podspec'));
}

function checkAutolinking() {
  const config = JSON.parse(runCommand(process.execPath, [CLI_PATH, 'config']));
  const nativePackageNames = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  for (const name of nativePackageNames) {
    for (const platform of PLATFORMS) {
      if (!config.dependencies[name]?.platforms[platform]) {
        throw new Error(`${name} is not autolinked on ${platform}`);
      }
    }
  }
  console.log(
    `autolinking: ${nativePackageNames.length} libraries on both platforms`,
  );
}

function runCodegen(platform, outputDirectory) {
  runCommand(process.execPath, [
    CODEGEN_PATH,
    `--path=${PROJECT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${path.join(outputDirectory, 'codegen')}`,
  ]);
}

function buildBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  runCommand(process.execPath, [
    CLI_PATH,
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${ENTRY_FILE}`,
    '--dev=false',
    // As android/app/build.gradle and ios/.xcode.env set it.
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(outputDirectory, 'assets')}`,
  ]);
  return { bundlePath, sourceMapPath };
}

function checkBundleSources(platform, sourceMapPath) {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const developmentModules = sources
    .map(source => path.relative(PROJECT_DIRECTORY, source))
    .filter(source =>
      DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
  if (developmentModules.length > 0) {
    const moduleList = developmentModules.join(', ');
    throw new Error(
      `${platform} bundle contains development modules: ${moduleList}`,
    );
  }
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
}

function checkBytecodeSize(platform, bytecodePath) {
  const { size } = fs.statSync(bytecodePath);
  console.log(`${platform}: ${formatMegabytes(size)} of Hermes bytecode`);
  if (size >= BYTECODE_LIMIT_BYTES) {
    const limit = formatMegabytes(BYTECODE_LIMIT_BYTES);
    console.error(`${platform} bytecode must be smaller than ${limit}`);
    process.exitCode = 1;
  }
}

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
checkAutolinking();
for (const platform of PLATFORMS) {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, platform);
  fs.mkdirSync(outputDirectory, { recursive: true });
  runCodegen(platform, outputDirectory);
  const { bundlePath, sourceMapPath } = buildBundle(platform, outputDirectory);
  checkBundleSources(platform, sourceMapPath);
  checkBytecodeSize(platform, compileBytecode(bundlePath));
}
