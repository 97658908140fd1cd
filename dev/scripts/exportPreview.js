const { DEV_DIRECTORY, prepareAssets, runExpo } = require('./expoCli');

prepareAssets();
runExpo(['export', '--platform', 'web', '--no-minify'], DEV_DIRECTORY);
