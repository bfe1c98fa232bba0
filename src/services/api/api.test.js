import { once } from 'node:events';
import { createServer } from 'node:http';
import { callApi } from '.';
import { settings } from '../../config/settings';

jest.mock('../auth', () => ({ getToken: async ({ refresh }) => (refresh ? 'fresh' : 'stale') }));

let respond;
const server = createServer((request, response) => respond(response, request));

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  settings.apiUrl = `http://127.0.0.1:${server.address().port}`;
});

afterAll(() => server.close().closeAllConnections());

test('an expired token is renewed once, unnoticed', async () => {
  respond = (response, { headers }) =>
    headers.authorization === 'Bearer fresh'
      ? response.end('{"serverTime":1}')
      : response.writeHead(401).end('{"error":{"code":"unauthenticated"}}');
  expect(await callApi('family')).toEqual({ serverTime: 1 });
});

test('a hanging network ends as offline', async () => {
  respond = () => {};
  await expect(callApi('family', {}, { timeout: 50 })).rejects.toMatchObject({ code: 'offline' });
});

test.each([
  [200, '<html>请登录 Wi-Fi</html>', 'offline'],
  [200, '{"portal":true}', 'offline'],
  [511, '<html>请登录 Wi-Fi</html>', 'offline'],
  [502, 'Bad Gateway', 'server'],
  [410, '{"error":{"code":"childDeleted"}}', 'childDeleted'],
])('%i %s fails as %s', async (status, body, code) => {
  respond = (response) => response.writeHead(status).end(body);
  await expect(callApi('family')).rejects.toMatchObject({ code });
});
