import { readdirSync, readFileSync } from 'node:fs';

import { moments } from '@/constants/moment-options';

const SITUATION_DIRECTORY = 'server/internal/templatewriter/content/situations';

it('offers exactly the situations of the built-in writer', () => {
  const situationLabels = readdirSync(SITUATION_DIRECTORY).map(
    (name) => /^label: (.+)$/m.exec(readFileSync(`${SITUATION_DIRECTORY}/${name}`, 'utf8'))[1],
  );
  expect(
    Object.values(moments)
      .map(({ label }) => label)
      .sort(),
  ).toEqual(situationLabels.sort());
});
