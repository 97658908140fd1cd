const net = require('node:net');
const { pipeline } = require('node:stream');
const { LOOPBACK_HOST } = require('./settings');

/** Accepts connections on each port of host, an address of this computer, and relays them to loopback. */
function forwardPorts(host, ports) {
  for (const port of ports) {
    net
      .createServer((socket) =>
        pipeline(socket, net.connect(port, LOOPBACK_HOST), socket, () => {}),
      )
      .on('error', (error) => console.error(`Cannot forward ${host}:${port}: ${error.message}`))
      .listen(port, host);
  }
}

module.exports = { forwardPorts };
