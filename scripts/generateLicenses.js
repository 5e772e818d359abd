// Writes the license text of each package that the app ships. npm runs it after every install.
const fs = require('node:fs');
const path = require('node:path');

const { packages: lockedPackages } = require('../package-lock.json');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_PATH = 'src/screens/Settings/About/packageLicenses.json';

/** Dependencies that run only at build time. `.ci/checkReleaseExport.js` fails if one is bundled. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config|fingerprint|image-utils|local-build|metro|plist|schema-utils)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@types\//,
  /^babel-/,
  /^(commander|expo-modules-autolinking|hermes-compiler|metro-source-map|react-devtools-core)$/,
  /^(tinyglobby|ws|xml2js|yargs)$/,
];

const TEMPLATE_DIRECTORY_BY_LICENSE = { MIT: 'node_modules/react', ISC: 'node_modules/d3-shape' };

/** Finds the directory from which the package in `parentDirectory` loads `name`, as Node does. */
function resolveDirectory(name, parentDirectory) {
  const directory = path.posix.join(parentDirectory, 'node_modules', name);
  if (directory in lockedPackages) {
    return directory;
  }
  if (parentDirectory === '.') {
    throw new Error(`package-lock.json has no entry for ${name}`);
  }
  return resolveDirectory(name, path.posix.dirname(parentDirectory));
}

function listShippedDirectories() {
  const directories = new Set(['']);
  for (const directory of directories) {
    for (const name of Object.keys(lockedPackages[directory].dependencies ?? {})) {
      if (!BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) {
        directories.add(resolveDirectory(name, directory));
      }
    }
  }
  // Expo's command line adds its module loader to the bundle, but none of its dependencies.
  return [...[...directories].slice(1), resolveDirectory('@expo/cli', 'node_modules/expo')];
}

/** Hermes stores equal strings once, so the paragraphs that licenses share add nothing to the bundle. */
function splitParagraphs(text) {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean);
}

function readPackage(directory) {
  const packageDirectory = path.join(ROOT_DIRECTORY, directory);
  const readFile = (fileName) => fs.readFileSync(path.join(packageDirectory, fileName), 'utf8');
  const { name, license, author } = JSON.parse(readFile('package.json'));
  const paragraphs = fs
    .readdirSync(packageDirectory)
    .filter((fileName) => /^(licen[cs]e|notice)/i.test(fileName))
    .flatMap((fileName) => splitParagraphs(readFile(fileName)));
  return { name, license, author: author?.name ?? author, paragraphs };
}

/** A package without a license file gets the terms of its declared license, under its own author. */
function createStandardParagraphs({ name, license, author }) {
  if (!(license in TEMPLATE_DIRECTORY_BY_LICENSE)) {
    throw new Error(`${name} has no license file, and its license ${license} has no template`);
  }
  const holder = author?.replace(/\s*[<(].*/, '') || `the authors of ${name}`;
  return readPackage(TEMPLATE_DIRECTORY_BY_LICENSE[license]).paragraphs.map((paragraph) =>
    paragraph.startsWith('Copyright') ? `Copyright (c) ${holder}` : paragraph,
  );
}

function createEntry(directory) {
  const shipped = readPackage(directory);
  const { name, license, paragraphs } = shipped;
  return {
    id: name,
    license,
    paragraphs: paragraphs.length > 0 ? paragraphs : createStandardParagraphs(shipped),
  };
}

const entriesById = new Map(
  listShippedDirectories()
    .map(createEntry)
    .map((entry) => [entry.id, entry]),
);
const entries = [...entriesById.values()].sort((left, right) =>
  left.id.localeCompare(right.id, 'en'),
);
fs.writeFileSync(path.join(ROOT_DIRECTORY, OUTPUT_PATH), JSON.stringify(entries));
