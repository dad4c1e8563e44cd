// Writes assets/licences.json, which the Licences screen shows, from the app's dependencies.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const LICENCE_FILE_PATTERN = /^licen[cs]e(\.md|\.txt)?$/i;

function readManifest(directory) {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function readCopyrightNotices(directory) {
  return readdirSync(directory)
    .filter((fileName) => LICENCE_FILE_PATTERN.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((text) => text.match(/^Copyright (\(c\)|©|\d).*/gm) ?? []);
}

const licences = Object.keys(readManifest(ROOT_DIRECTORY).dependencies).map((name) => {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', name);
  return {
    name,
    licence: readManifest(directory).license,
    copyrightNotices: readCopyrightNotices(directory),
  };
});

const outputPath = path.join(ROOT_DIRECTORY, 'assets', 'licences.json');
writeFileSync(outputPath, `${JSON.stringify(licences, null, 2)}\n`);
