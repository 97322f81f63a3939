import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** Starts a server on 127.0.0.1 that records each request and answers it with `server.respond`. */
export async function startLoopbackServer() {
  const httpServer = createServer(async (request, response) => {
    server.requests.push({ method: request.method, body: JSON.parse(await text(request)) });
    server.respond(response);
  });
  await new Promise((resolve) => httpServer.listen(0, '127.0.0.1', resolve));

  const server = {
    url: `http://127.0.0.1:${httpServer.address().port}/`,
    requests: [],
    respond: (response) => response.writeHead(204).end(),
    stopServer: () => {
      httpServer.closeAllConnections();
      return new Promise((resolve) => httpServer.close(resolve));
    },
  };
  return server;
}
