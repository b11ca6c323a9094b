// Checks the output of `expo export`: no development code, and a bounded size.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const EXPORT_DIRECTORY = 'build/native';
const MAX_BUNDLE_MEGABYTES = 7.5;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test)\/|\.test\.tsx?$/;

const metadata: { fileMetadata: Record<string, { bundle: string }> } = JSON.parse(
  readFileSync(join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'),
);

for (const platform of ['ios', 'android']) {
  const bundlePath = join(EXPORT_DIRECTORY, metadata.fileMetadata[platform]?.bundle ?? platform);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  const megabytes = statSync(bundlePath).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB, ${sources.length} modules`);

  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map has no project-relative path for src/App.tsx`);
  }
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  if (megabytes > MAX_BUNDLE_MEGABYTES) {
    throw new Error(`The ${platform} bundle exceeds MAX_BUNDLE_MEGABYTES=${MAX_BUNDLE_MEGABYTES}`);
  }
}
