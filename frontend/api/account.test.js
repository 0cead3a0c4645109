import http from 'node:http';
import { downloadArchive } from './account';
import { createApiClient } from './client';

test('a failed download reports the server’s error code, although it asked for bytes', async () => {
  const server = http.createServer((request, response) => {
    const isDownload = request.method === 'GET';
    response.writeHead(isDownload ? 410 : 200, { 'Content-Type': 'application/json', Connection: 'close' });
    const body = isDownload ? { error: { code: 'account_deleted' } } : { downloadPath: '/exports/current' };
    response.end(JSON.stringify(body));
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const client = createApiClient({ baseURL: `http://127.0.0.1:${server.address().port}` });

  const download = downloadArchive(client).finally(() => server.close());

  await expect(download).rejects.toMatchObject({ code: 'account_deleted' });
});
