import { startMediaServer } from '../../../dev/media-server/start-media-server';

/** For Jest's and Playwright's `globalSetup`. The server is unreferenced, so it ends with the test run. */
export default async function setUpMediaServer() {
  const server = await startMediaServer();
  server.on('connection', (socket) => socket.unref()).unref();
}
