const { randomBytes } = require('node:crypto');
const { tmpdir } = require('node:os');
const path = require('node:path');

const { hasCoturn, turnPort } = require('./environment');

const LOOPBACK_ADDRESS = '127.0.0.1';
const sharedKey = randomBytes(32).toString('hex');
const getTemporaryPath = (extension) => path.join(tmpdir(), `malmun-turn-${turnPort}.${extension}`);

// `-n` ignores /etc/turnserver.conf. The relay listens on loopback and reaches no other address.
const COTURN_ARGUMENTS = [
  '-n',
  `--listening-ip=${LOOPBACK_ADDRESS}`,
  `--listening-port=${turnPort}`,
  `--relay-ip=${LOOPBACK_ADDRESS}`,
  '--allow-loopback-peers',
  '--denied-peer-ip=0.0.0.0-255.255.255.255',
  '--denied-peer-ip=::-ffff:ffff:ffff:ffff:ffff:ffff:ffff:ffff',
  `--allowed-peer-ip=${LOOPBACK_ADDRESS}`,
  '--no-multicast-peers',
  '--use-auth-secret',
  `--static-auth-secret=${sharedKey}`,
  '--realm=malmun.test',
  '--no-cli',
  '--no-tls',
  '--no-dtls',
  '--log-file=stdout',
  `--pidfile=${getTemporaryPath('pid')}`,
  `--userdb=${getTemporaryPath('sqlite')}`,
];

const coturnServer = {
  name: 'coturn',
  command: `turnserver ${COTURN_ARGUMENTS.join(' ')}`,
  port: turnPort,
};

/** With coturn, every call of the tests is relay-only, as in production. */
module.exports = {
  relayServers: hasCoturn ? [coturnServer] : [],
  relaySettings: hasCoturn
    ? { TURN_URL: `turn:${LOOPBACK_ADDRESS}:${turnPort}`, TURN_SECRET: sharedKey }
    : {},
};
