const http = require('node:http');
const path = require('node:path');
const serveHandler = require('serve-handler');

const options = { public: path.join(__dirname, '../dist'), cleanUrls: ['/', '/index.html'] };

http
  .createServer((request, response) => serveHandler(request, response, options))
  .listen(Number(process.argv[2]), '127.0.0.1');
