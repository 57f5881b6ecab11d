import { parseArgs } from 'node:util';

import { checkPortIsFree } from './check-prerequisites';
import { runScript } from './run-script';
import { runWithEmulators } from './run-with-emulators';
import { LOOPBACK_HOST, PORTS } from '../emulator-settings';
import { startMediaServer } from '../media-server/start-media-server';

const ALL_INTERFACES_HOST = '0.0.0.0';
const POLYFILL_PATH = require.resolve('./promise-with-resolvers-polyfill.cjs');

runScript(async () => {
  const { localhost } = parseArgs({ options: { localhost: { type: 'boolean' } } }).values;
  const host = localhost ? LOOPBACK_HOST : ALL_INTERFACES_HOST;
  // Expo announces Metro over mDNS on every interface, whatever its --host option says.
  if (localhost) process.env.EXPO_UNSTABLE_BONJOUR = '0';
  process.env.NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --require ${JSON.stringify(POLYFILL_PATH)}`;

  await checkPortIsFree(host, PORTS.metro, 'Metro');
  await checkPortIsFree(host, PORTS.media, 'in-memory bucket');

  const commands = [
    'npm run --silent seed --workspace dev',
    `echo Browser preview: http://${LOOPBACK_HOST}:${PORTS.metro}`,
    `expo start dev --go --port ${PORTS.metro} --host ${localhost ? 'localhost' : 'lan'}`,
  ];
  const mediaServer = await startMediaServer(host);
  try {
    return await runWithEmulators(['--log-verbosity=QUIET', commands.join(' && ')], host);
  } finally {
    mediaServer.close();
    mediaServer.closeAllConnections();
  }
});
