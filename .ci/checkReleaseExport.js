// Fails unless the export in the given directory is Hermes bytecode without dev code, within budget,
// and with the license text of every package in it.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const packageLicenses = require('../src/screens/Settings/About/packageLicenses.json');

const MAX_ANDROID_BYTES = 8_800_000;

const resolveExportedPath = (filePath) => path.join(process.argv[2], filePath);
const readJson = (filePath) => JSON.parse(fs.readFileSync(resolveExportedPath(filePath), 'utf8'));

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  assert.equal(path.extname(bundle), '.hbc', `the ${platform} bundle must be Hermes bytecode`);

  const { sources } = readJson(`${bundle}.map`);
  assert.ok(sources.includes('/App.tsx'), 'source map paths must start at the project root');
  const devSources = sources.filter((source) => /^\/(dev|testing|e2e|bench)\//.test(source));
  assert.deepEqual(devSources, [], `the ${platform} bundle contains ${devSources.join(', ')}`);

  const bundledNames = sources.flatMap(
    (source) => /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? [],
  );
  const unlistedNames = [...new Set(bundledNames)].filter(
    (name) => !packageLicenses.some(({ id }) => id === name),
  );
  assert.deepEqual(unlistedNames, [], `no license is listed for ${unlistedNames.join(', ')}`);

  const filePaths = [...new Set([bundle, ...assets.map((asset) => asset.path)])];
  const byteCount = filePaths.reduce(
    (sum, file) => sum + fs.statSync(resolveExportedPath(file)).size,
    0,
  );
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode and assets`);
  assert.ok(
    platform !== 'android' || byteCount <= MAX_ANDROID_BYTES,
    `the Android export must have at most ${MAX_ANDROID_BYTES} bytes, got ${byteCount}`,
  );
}
