const path = require('node:path');
const { buildSync } = require('esbuild');

const bundlePath = path.join(__dirname, 'dist/main.js');

// The companion shares lib/ with the app, whose extensionless imports Node cannot resolve.
buildSync({
  entryPoints: [path.join(__dirname, 'main.js')],
  outfile: bundlePath,
  bundle: true,
  platform: 'node',
  packages: 'external',
});
require(bundlePath);
