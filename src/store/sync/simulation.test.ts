import { ApiServer, RESTART_PORTS } from '@testing/apiServer';
import { Simulation } from '@testing/simulation/Simulation';

let server;

beforeAll(async () => {
  server = await ApiServer.create(RESTART_PORTS.shortSimulation);
});
afterAll(() => server.close());

test('two devices under faults lose and duplicate nothing, and agree with the server', async () => {
  expect(await new Simulation(server, 'test').runOperations(200)).toEqual([]);
});
