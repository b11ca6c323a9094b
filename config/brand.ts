import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

export const DEFAULT_BRAND_NAME = 'belfry';
export const BRAND_IMAGES = ['icon', 'adaptive-icon', 'splash', 'notification-icon'] as const;

export const brandSchema = z.strictObject({
  name: z.string().min(1).max(30),
  scheme: z.string().regex(/^[a-z][a-z0-9]{2,39}$/, 'Use 3 to 40 lower-case letters and digits'),
  iosBundleIdentifier: z
    .string()
    .regex(/^[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+$/, 'Use a reverse domain name: org.example.app'),
  androidPackage: z
    .string()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'Use a reverse domain name with no hyphen: org.example.app'),
  churchId: z.uuid('Use the ID from the church’s page in the back office').nullable(),
  iconBackgroundColor: z.string().regex(/^#[0-9A-Fa-f]{6}$/, 'Use a colour such as #FFF0F5'),
  easProjectId: z.uuid().optional(),
});

export type Brand = z.infer<typeof brandSchema>;

/** Reads `<brandsDirectory>/<brandName>`. Throws one error that lists every problem with it. */
export function loadBrand(brandsDirectory: string, brandName: string): Brand {
  const directory = join(brandsDirectory, brandName);
  const configPath = join(directory, 'brand.json');
  const buildError = (problems: string[]) =>
    new Error(
      `APP_BRAND=${brandName} is invalid:\n${problems.map((line) => `- ${line}`).join('\n')}`,
    );

  let json: unknown;
  try {
    json = JSON.parse(readFileSync(configPath, 'utf8').trim());
  } catch (error) {
    throw buildError([`${configPath} cannot be read as JSON: ${String(error)}`]);
  }

  const result = brandSchema.safeParse(json);
  const problems = [
    ...(result.error?.issues ?? []).map(
      ({ path, message }) => `${path.join('.') || 'brand.json'}: ${message}`,
    ),
    ...BRAND_IMAGES.map((image) => join(directory, `${image}.png`))
      .filter((path) => !existsSync(path))
      .map((path) => `${path} is missing`),
  ];
  if (result.data?.churchId === null && brandName !== DEFAULT_BRAND_NAME) {
    problems.push('churchId: A custom-named app needs the ID of its church');
  }
  if (!result.success || problems.length > 0) throw buildError(problems);
  return result.data;
}
