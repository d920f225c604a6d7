// Fails when a key in src/i18n/locales/en is not used by any source file.
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

const LOCALE_DIRECTORY = 'src/i18n/locales/en';
const PLURAL_SUFFIX = /_(one|other)$/;
/** A string literal that starts like a key: 'trip.clear' or `weather.level.${level}`. */
const KEY_LITERAL = /['`](\w+\.(?:[\w.]|\$\{[^}]+\})+)['`]/g;

function listKeys(value, prefix) {
  return typeof value === 'string'
    ? [prefix.replace(PLURAL_SUFFIX, '')]
    : Object.entries(value).flatMap(([name, child]) =>
        listKeys(child, `${prefix}.${name}`),
      );
}

function listKeyPatterns(sourcePath) {
  return [...readFileSync(sourcePath, 'utf8').matchAll(KEY_LITERAL)].map(
    ([, literal]) =>
      new RegExp(`^${literal.replace(/\$\{[^}]+\}/g, '\\w+')}(\\.|$)`),
  );
}

const patterns = readdirSync('src', { recursive: true })
  .filter(path => /(?<!\.test)\.tsx?$/.test(path))
  .flatMap(path => listKeyPatterns(join('src', path)));

const unusedKeys = readdirSync(LOCALE_DIRECTORY)
  .flatMap(name =>
    listKeys(
      JSON.parse(readFileSync(join(LOCALE_DIRECTORY, name), 'utf8')),
      basename(name, '.json'),
    ),
  )
  .filter(key => !patterns.some(pattern => pattern.test(key)));

if (unusedKeys.length > 0) {
  console.error(`Unused texts:\n${unusedKeys.join('\n')}`);
  process.exitCode = 1;
}
