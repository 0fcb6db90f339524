import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export const never = () => new Promise(() => {});

/** A server on loopback that keeps every request, and replies with the status that `answer(body)` gives. */
export async function recordingServer(answer = () => 204) {
  const http = createServer(async (request, response) => {
    // A request that the client gives up on halfway is not recorded.
    const body = await text(request).catch(never);
    server.requests.push({ url: request.url, headers: request.headers, body });
    http.emit('recorded');
    response.writeHead(await server.answer(body)).end();
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => http.close().closeAllConnections());

  const server = {
    endpoint: `http://127.0.0.1:${http.address().port}/`,
    answer,
    requests: [],
    payloads: () => server.requests.map(({ body }) => JSON.parse(body).payload),
    async received(count) {
      while (server.requests.length < count) await once(http, 'recorded');
    },
  };
  return server;
}
