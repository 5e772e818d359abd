import { ApiServer } from '@testing/apiServer';
import { Model } from '@testing/simulation/Model';
import { Simulation } from '@testing/simulation/Simulation';

const PREFERRED_PORT = 18201;

describe('two devices under faults', () => {
  let server;

  beforeAll(async () => {
    server = await ApiServer.create(PREFERRED_PORT);
  });
  afterAll(() => server.close());

  test('lose and duplicate nothing, and agree with the server', async () => {
    expect(await new Simulation(server, 'test').runOperations(200)).toEqual([]);
  });
});

describe('the model', () => {
  const entry = { key: 'journal/1', value: 'first' };
  const edit = { key: 'journal/1', value: 'second', replacedValue: 'first' };

  test.each([
    ['lost: journal/1 = second', edit, []],
    ['outdated: journal/1 = first', edit, [entry]],
    ['duplicated: journal/1 = second', edit, [edit, { ...edit, key: 'journal/2' }]],
    ['undeleted: journal/1 = first', { ...edit, value: null }, [entry]],
  ])('reports %s', (expected, write, cells) => {
    const model = new Model([entry]);
    model.recordWrite({ ...write, deviceIndex: 0, isSaved: true });

    expect(model.listViolations(cells)).toContain(expected);
  });
});
