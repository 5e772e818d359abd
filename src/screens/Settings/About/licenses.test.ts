import { dependencies } from '../../../../package.json';
import { PACKAGE_LICENSES } from './licenses';

const getText = (name) => PACKAGE_LICENSES.find(({ id }) => id === name).paragraphs.join('\n');

test('the list holds every dependency', () => {
  expect(PACKAGE_LICENSES.map(({ id }) => id)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});

test.each([
  ['an indirect dependency', 'immer', /Copyright.*Michel Weststrate/],
  ['a font', '@expo-google-fonts/lora', /SIL OPEN FONT LICENSE/],
  ['a package without a license file', 'boolbase', /^Copyright \(c\) Felix Boehm\nPermission to/],
])('%s has its license text', (_name, packageName, expected) => {
  expect(getText(packageName)).toMatch(expected);
});
