// Regenerates the files derived from openapi.yaml and the SEL catalog. With --check, fails if any was stale.
import { execSync } from 'node:child_process';
import { copyFileSync, readFileSync } from 'node:fs';

const CATALOG_FILE_NAMES = ['themes.json', 'coping-skills.json'];
const API_TYPES_PATH = 'src/services/api/schema.ts';
const GENERATED_PATHS = [
  'server/internal/api/api.gen.go',
  API_TYPES_PATH,
  ...CATALOG_FILE_NAMES.map((name) => `src/data/${name}`),
];

const previousContents = GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'));

execSync('go -C server generate ./...', { stdio: 'inherit' });
execSync(
  `openapi-typescript server/openapi.yaml -o ${API_TYPES_PATH} --root-types --root-types-no-schema-prefix --default-non-nullable=false`,
  { stdio: 'inherit' },
);
for (const name of CATALOG_FILE_NAMES)
  copyFileSync(`server/internal/sel/${name}`, `src/data/${name}`);

const stalePaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, 'utf8') !== previousContents[index],
);
if (process.argv.includes('--check') && stalePaths.length > 0) {
  console.error(
    `These generated files were stale and have been rewritten: ${stalePaths.join(', ')}`,
  );
  process.exit(1);
}
