import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { loadBrand } from './brand';

let brandsDirectory: string;

beforeEach(() => {
  brandsDirectory = mkdtempSync(join(tmpdir(), 'belfry-brands-'));
  cpSync('brands/example', join(brandsDirectory, 'parish'), { recursive: true });
});

afterEach(() => rmSync(brandsDirectory, { recursive: true }));

function editConfig(edit: (text: string) => string): void {
  const path = join(brandsDirectory, 'parish/brand.json');
  writeFileSync(path, edit(readFileSync(path, 'utf8')));
}

test('loads a config that was saved with a byte order mark', () => {
  editConfig((text) => `\uFEFF${text}`);

  expect(loadBrand(brandsDirectory, 'parish').name).toBe('Grace Church');
});

test('names a brand that does not exist', () => {
  expect(() => loadBrand(brandsDirectory, 'absent')).toThrow('APP_BRAND=absent is invalid');
});

test('names a missing image', () => {
  rmSync(join(brandsDirectory, 'parish/splash.png'));

  expect(() => loadBrand(brandsDirectory, 'parish')).toThrow('splash.png is missing');
});

test.each([
  ['scheme', 'My App'],
  ['androidPackage', 'org.st-marys.app'],
  ['churchId', 'grace'],
  ['churchId', null],
])('names the field %s with the invalid value %j', (field, value) => {
  editConfig((text) => JSON.stringify({ ...JSON.parse(text), [field]: value }));

  expect(() => loadBrand(brandsDirectory, 'parish')).toThrow(`- ${field}: `);
});
