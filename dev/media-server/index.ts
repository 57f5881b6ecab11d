import { parseArgs } from 'node:util';

import { startMediaServer } from './start-media-server';
import { LOOPBACK_HOST, PORTS } from '../emulator-settings';

const { host } = parseArgs({ options: { host: { type: 'string', default: LOOPBACK_HOST } } }).values;

startMediaServer(host).then(
  () => console.log(`In-memory bucket listening on ${host}:${PORTS.media}`),
  (error: Error) => {
    console.error(`The media server did not start: ${error.message}`);
    process.exitCode = 1;
  },
);
