const fs = require('node:fs');
const path = require('node:path');
const { ROOT_DIRECTORY, prepareAssets, runExpoExport } = require('./expoCli');

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/?(dev|tests|benchmarks)\//;

function listBundleSources(platform) {
  const directory = path.join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  const mapNames = fs.readdirSync(directory).filter((name) => name.endsWith('.map'));
  return mapNames
    .flatMap((name) => JSON.parse(fs.readFileSync(path.join(directory, name), 'utf8')).sources)
    .map((source) => source.replace(ROOT_DIRECTORY, ''));
}

prepareAssets();
// Hermes's compiler has no Linux build for Arm.
const bytecodeArgs =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runExpoExport(
  ['--source-maps', ...bytecodeArgs, ...PLATFORMS.flatMap((platform) => ['--platform', platform])],
  ROOT_DIRECTORY,
);

for (const platform of PLATFORMS) {
  const sources = listBundleSources(platform);
  if (!sources.some((source) => /^\/?App\.js$/.test(source)))
    throw new Error(`${platform} source map does not list App.js`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0)
    throw new Error(`${platform} bundle contains ${developmentSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, tests/ or benchmarks/`);
}
