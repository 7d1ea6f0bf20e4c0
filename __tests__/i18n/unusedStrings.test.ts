import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { en } from '../../src/i18n/en';

const SOURCE_DIRECTORY = join(__dirname, '../../src');

function readSourceText() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /\.tsx?$/.test(filePath))
    .map((filePath) => readFileSync(join(SOURCE_DIRECTORY, filePath), 'utf8'))
    .join('\n');
}

function listKeys(strings, prefix = '') {
  return Object.entries(strings).flatMap(([name, value]) => {
    const isLeaf = typeof value === 'string' || ('one' in value && 'other' in value);
    return isLeaf ? prefix + name : listKeys(value, `${prefix}${name}.`);
  });
}

/** One pattern for each template literal that builds a key. A placeholder matches any one key segment. */
function listKeyPatterns(sourceText) {
  return [...sourceText.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(([, template]) => {
    const literalParts = template.split(/\$\{[^}]*\}/).map((part) => part.replace(/\W/g, '\\$&'));
    return new RegExp(`^${literalParts.join('\\w+')}$`);
  });
}

test('the source refers to every i18n key', () => {
  const sourceText = readSourceText();
  const keyPatterns = listKeyPatterns(sourceText);
  const isUsed = (key) => sourceText.includes(`'${key}'`) || keyPatterns.some((pattern) => pattern.test(key));

  expect(listKeys(en).filter((key) => !isUsed(key))).toEqual([]);
});
