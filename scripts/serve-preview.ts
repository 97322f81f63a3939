import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

/** Serves dist/preview on a free loopback port. */
export async function servePreview(): Promise<{ url: string; stopServer: () => void }> {
  // Cached like the files of an installed app.
  const server = createServer(sirv('dist/preview', { maxAge: 3600 }));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stopServer: () => void server.close() };
}
