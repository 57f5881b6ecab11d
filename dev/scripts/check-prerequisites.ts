import { once } from 'node:events';
import { createServer } from 'node:net';

import spawn from 'cross-spawn';

export function checkProgramRuns(command: string, args: string[], missingMessage: string): void {
  if (spawn.sync(command, args).status !== 0) throw new Error(missingMessage);
}

export async function checkPortIsFree(host: string, port: number, serverName: string): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(
      `Port ${port} (${serverName}) is in use. Stop the process that listens on it and try again.`,
    );
  }
  await once(server.close(), 'close');
}
