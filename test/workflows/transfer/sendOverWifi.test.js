import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { v2 as webdav } from 'webdav-server';
import { createReceiver } from '../../../dev/server/createReceiver';
import { createFileSystem } from '../../../dev/standIns/createFileSystem';
import { createUpload } from '../../../dev/standIns/createUpload';
import { sendOverWifi } from '../../../src/workflows/transfer/sendOverWifi';

const FILE = {
  path: '/cache/file',
  name: 'Café-results.zip',
  mimeType: 'application/zip',
};
const FILE_BYTES = Uint8Array.from({ length: 70000 }, (_, index) => index);

let runtime;
let server;
let directory;

beforeEach(() => {
  const { disk } = createFileSystem({
    initialFiles: [[FILE.path, FILE_BYTES]],
  });
  runtime = { services: { upload: createUpload(disk) } };
  server = http.createServer();
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'plugmark-receiver-'));
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
  fs.rmSync(directory, { recursive: true });
});

/** Returns the address of the started server, without a scheme. */
async function startServer(handleRequest) {
  server.on('request', handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `127.0.0.1:${server.address().port}`;
}

async function startReceiver() {
  return `${await startServer(
    createReceiver({ directory, basePath: '/pat' }),
  )}/pat`;
}

function startProtectedServer() {
  const userManager = new webdav.SimpleUserManager();
  userManager.addUser('office', 'sécret');
  const webdavServer = new webdav.WebDAVServer({
    requireAuthentification: true,
    httpAuthentication: new webdav.HTTPBasicAuthentication(userManager),
    rootFileSystem: new webdav.PhysicalFileSystem(directory),
  });
  return startServer((request, response) =>
    webdavServer.executeRequest(request, response),
  );
}

/** Starts a server that, like a minimal receiver, has no OPTIONS method. */
function startPutOnlyServer(handlePut) {
  return startServer((request, response) =>
    request
      .resume()
      .on('end', () =>
        request.method === 'PUT'
          ? handlePut(request, response)
          : response.writeHead(501).end(),
      ),
  );
}

const sendFile = options => sendOverWifi(runtime, { file: FILE, ...options });

function expectFailure(promise, userText) {
  return expect(promise).rejects.toMatchObject({
    userMessage: expect.stringContaining(userText),
  });
}

test('stores the file in a WebDAV directory under its name', async () => {
  fs.mkdirSync(path.join(directory, 'From phone'));
  await sendFile({ address: `${await startReceiver()}/From phone` });
  const buffer = fs.readFileSync(path.join(directory, 'From phone', FILE.name));
  expect(buffer.equals(FILE_BYTES)).toBe(true);
});

test('reports its status and progress in order', async () => {
  const events = [];
  const recordEvent = event => events.push(event);
  await sendFile({
    address: await startReceiver(),
    onStatus: recordEvent,
    onProgress: recordEvent,
  });
  expect(events).toEqual(['checking', 'sending', 0, 1]);
});

test('signs in with a password outside ASCII', async () => {
  const address = await startProtectedServer();
  await sendFile({ address, userName: 'office', password: 'sécret' });
  expect(fs.readdirSync(directory)).toHaveLength(1);
});

test('finds a wrong password before it sends the file', async () => {
  const address = await startProtectedServer();
  const onStatus = jest.fn();
  await expectFailure(
    sendFile({ address, userName: 'office', password: 'wrong', onStatus }),
    'user name and password',
  );
  expect(onStatus).not.toHaveBeenCalledWith('sending');
});

test('sends to a receiver that supports only PUT', async () => {
  const address = await startPutOnlyServer((_, response) =>
    response.writeHead(204).end(),
  );
  await expect(sendFile({ address })).resolves.toBeUndefined();
});

test('names a directory that does not exist', async () => {
  const address = `${await startReceiver()}/missing`;
  await expectFailure(sendFile({ address }), 'no folder at that address');
});

test.each([
  [302, 'redirects'],
  [403, 'permission'],
  [405, 'does not accept files'],
  [413, 'larger than'],
  [500, 'error 500'],
  [507, 'no space'],
])('names the cause of status %i', async (status, userText) => {
  const address = await startPutOnlyServer((_, response) =>
    response.writeHead(status).end(),
  );
  await expectFailure(sendFile({ address }), userText);
});

test('reports a connection that fails during the check', async () => {
  const address = await startServer(request => request.socket.destroy());
  await expectFailure(sendFile({ address }), 'Could not connect');
});

test('does not report a file as sent without a response', async () => {
  const address = await startPutOnlyServer(request => request.socket.destroy());
  await expectFailure(sendFile({ address }), 'connection was lost');
});

test('reports a timeout of the check', async () => {
  const { upload } = runtime.services;
  const { sendRequest } = upload;
  upload.sendRequest = request => sendRequest({ ...request, timeoutMs: 20 });
  const address = await startServer(() => {});
  await expectFailure(sendFile({ address }), 'did not answer');
});

test('can be cancelled while it sends', async () => {
  const controller = new AbortController();
  const address = await startPutOnlyServer(() => controller.abort());
  await expect(
    sendFile({ address, signal: controller.signal }),
  ).rejects.toMatchObject({ code: 'cancelled' });
});

test('sends no request for an invalid address', async () => {
  const handleRequest = jest.fn();
  const address = `office:secret@${await startServer(handleRequest)}`;
  await expectFailure(sendFile({ address }), 'out of the address');
  expect(handleRequest).not.toHaveBeenCalled();
});
