import { readFileSync } from 'node:fs';

import { domainIds, findSkill, skillCategoryIds, skills, themes } from '@/data/sel-catalog';

it.each(['themes.json', 'coping-skills.json'])('ships the server’s %s unchanged', (fileName) => {
  expect(readFileSync(`src/data/${fileName}`, 'utf8')).toBe(
    readFileSync(`server/internal/sel/${fileName}`, 'utf8'),
  );
});

it('has ten themes in each of six domains', () => {
  const themeCounts = domainIds.map((id) => themes.filter(({ domain }) => domain === id).length);
  expect(themeCounts).toEqual([10, 10, 10, 10, 10, 10]);
});

it('has 42 skills in known categories', () => {
  expect(skills.filter(({ category }) => skillCategoryIds.includes(category))).toHaveLength(42);
});

it('suggests an existing skill for each theme', () => {
  expect(themes.filter(({ suggestedSkillId }) => !findSkill(suggestedSkillId))).toEqual([]);
});
