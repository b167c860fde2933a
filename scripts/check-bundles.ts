// Checks the output of `expo export --source-maps`: no module from dev/, and the size budgets.
import { readFileSync, statSync } from 'node:fs';

const MEGABYTE = 1_000_000;
const MAX_BUNDLE_MEGABYTES = 6;
const MAX_ASSET_MEGABYTES = 15;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

const readJson = (path: string): unknown => JSON.parse(readFileSync(`dist/${path}`, 'utf8'));
const sumMegabytes = (paths: string[]) =>
  paths.reduce((sum, path) => sum + statSync(`dist/${path}`).size, 0) / MEGABYTE;

const problems: string[] = [];
for (const [platform, { bundle, assets }] of Object.entries(
  (readJson('metadata.json') as ExportMetadata).fileMetadata,
)) {
  const { sources } = readJson(`${bundle}.map`) as { sources: string[] };
  const devSources = sources.filter(
    (source) => /(^|\/)dev\//.test(source) && !source.includes('node_modules/'),
  );
  const bundleMegabytes = sumMegabytes([bundle]);
  const assetMegabytes = sumMegabytes([...new Set(assets.map(({ path }) => path))]);
  console.log(
    `${platform}: bundle ${bundleMegabytes.toFixed(2)} MB, assets ${assetMegabytes.toFixed(2)} MB, ${sources.length} modules`,
  );

  if (devSources.length > 0) problems.push(`${platform} bundle contains ${devSources.join(', ')}`);
  if (bundleMegabytes > MAX_BUNDLE_MEGABYTES)
    problems.push(`${platform} bundle exceeds ${MAX_BUNDLE_MEGABYTES} MB`);
  if (assetMegabytes > MAX_ASSET_MEGABYTES)
    problems.push(`${platform} assets exceed ${MAX_ASSET_MEGABYTES} MB`);
}

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exit(1);
}
