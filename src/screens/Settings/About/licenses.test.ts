import { readFileSync } from 'node:fs';

import { dependencies } from '../../../../package.json';
import { PACKAGE_LICENSES } from './licenses';

test('the list holds exactly the app’s dependencies, each with its declared license', () => {
  const expected = Object.keys(dependencies).map((name) => [
    name,
    JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8')).license,
  ]);

  expect(PACKAGE_LICENSES).toEqual(Object.fromEntries(expected));
});
