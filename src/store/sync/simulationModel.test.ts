import { Model, OPEN_SET_VALUE } from '@testing/simulation/Model';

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

test('reports a logged set that the other device removed while it was open there', () => {
  const key = 'workout/1/set/1';
  const model = new Model([{ key, value: OPEN_SET_VALUE }]);
  const write = { key, replacedValue: OPEN_SET_VALUE, isSaved: true };
  model.recordWrite({ ...write, value: '60', deviceIndex: 0 });
  model.recordWrite({ ...write, value: null, deviceIndex: 1 });

  expect(model.listViolations([])).toEqual([`lost: ${key} = 60`]);
});
