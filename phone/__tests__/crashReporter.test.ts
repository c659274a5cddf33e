import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { json } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';
import { createCrashReporter } from '../crashReporter';

const REPORT = {
  id: 'report-1',
  occurredAt: '2027-01-08T00:00:00.000Z',
  appVersion: '1.0.0',
  platformName: 'ios 18.2',
  errorName: 'TypeError',
  stackFrames: ['at startCapture (main.jsbundle:1:2)'],
};

let server: Server;

// Expo's fetch needs its native module, so requests go through Node's own, from outside the sandbox.
beforeAll(() => {
  globalThis.fetch = runInThisContext('fetch');
});
afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function startServer(handleRequest: RequestListener) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}/reports`;
}

test('POSTs the report as JSON and resolves when it is accepted', async () => {
  const requests = [];
  const url = await startServer(async (request, response) => {
    const { method, headers } = request;
    requests.push({ method, contentType: headers['content-type'], body: await json(request) });
    response.writeHead(204).end();
  });
  await createCrashReporter(url).sendReport(REPORT);
  expect(requests).toEqual([{ method: 'POST', contentType: 'application/json', body: REPORT }]);
});

test.each([400, 429, 503])('rejects when the server answers %i', async (status) => {
  const url = await startServer((_, response) => response.writeHead(status).end());
  await expect(createCrashReporter(url).sendReport(REPORT)).rejects.toThrow(`HTTP ${status}`);
});

test('rejects when the server does not answer within the timeout', async () => {
  const url = await startServer(() => {});
  await expect(createCrashReporter(url, 100).sendReport(REPORT)).rejects.toMatchObject({
    name: 'AbortError',
  });
});

test('rejects when the server is down', async () => {
  const url = await startServer(() => {});
  await once(server.close(), 'close');
  await expect(createCrashReporter(url).sendReport(REPORT)).rejects.toMatchObject({
    cause: { code: 'ECONNREFUSED' },
  });
});
