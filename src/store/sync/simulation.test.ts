import { ApiServer } from '@testing/apiServer';
import { Simulation } from '@testing/simulation/Simulation';

const PREFERRED_PORT = 18201;

let server;

beforeAll(async () => {
  server = await ApiServer.create(PREFERRED_PORT);
});
afterAll(() => server.close());

test('two devices under faults lose and duplicate nothing, and agree with the server', async () => {
  expect(await new Simulation(server, 'test').runOperations(200)).toEqual([]);
});
