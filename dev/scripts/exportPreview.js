const { DEV_DIRECTORY, prepareAssets, runExpoExport } = require('./expoCli');

prepareAssets();
runExpoExport(['--platform', 'web', '--no-minify'], DEV_DIRECTORY);
