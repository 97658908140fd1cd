// The CLI loads this file without its own environment, and the Admin SDK would probe for a cloud host.
process.env.METADATA_SERVER_DETECTION = 'none';

const { createFunctions } = require('../../functions/createFunctions');
const { loopbackMail } = require('./loopbackMail');

module.exports = createFunctions(loopbackMail, []);
