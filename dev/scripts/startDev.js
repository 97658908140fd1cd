const { DEV_DIRECTORY, prepareAssets, runExpo } = require('./expoCli');

prepareAssets();
runExpo(['start', '--dev-client', ...process.argv.slice(2)], DEV_DIRECTORY);
