import {
  domains,
  skillCategories,
  skillCategoryIds,
  skills,
  themes,
  type Skill,
  type Theme,
} from '@/data/sel-catalog';
import { foldText } from '@/utils/text';

/** True when each word of `query` occurs in one of `fields`, whatever its case and accents. */
export function matchesQuery(query: string, fields: (string | undefined)[]): boolean {
  const text = foldText(fields.join(' '));
  return foldText(query)
    .split(' ')
    .every((word) => text.includes(word));
}

/** Also matches the words of a theme's id, so that "grief" finds "Missing someone who died". */
export function searchThemes(query: string): Theme[] {
  return themes.filter(({ id, title, description, domain }) =>
    matchesQuery(query, [title, description, id, domains[domain].title]),
  );
}

export function sortFreeFirst<Item extends { freeTier: boolean }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => Number(second.freeTier) - Number(first.freeTier));
}

export interface SkillSection {
  title: string;
  data: Skill[];
}

interface SkillSectionOptions {
  query: string;
  suggestedSkillId: string | undefined;
  hasCounselorPro: boolean;
}

const SUGGESTED_SECTION_TITLE = 'Suggested for this theme';
const FREE_SECTION_TITLE = 'Included in your plan';

/** Lists each matching skill once: the suggested one, the free ones of a limited plan, then by category. */
export function groupSkills({
  query,
  suggestedSkillId,
  hasCounselorPro,
}: SkillSectionOptions): SkillSection[] {
  function getSectionTitle(skill: Skill): string {
    if (skill.id === suggestedSkillId) return SUGGESTED_SECTION_TITLE;
    if (skill.freeTier && !hasCounselorPro) return FREE_SECTION_TITLE;
    return skillCategories[skill.category].title;
  }

  const matchingSkills = skills.filter(({ title, childExplanation, category }) =>
    matchesQuery(query, [title, childExplanation, skillCategories[category].title]),
  );
  const categoryTitles = skillCategoryIds.map((categoryId) => skillCategories[categoryId].title);
  return [SUGGESTED_SECTION_TITLE, FREE_SECTION_TITLE, ...categoryTitles]
    .map((title) => ({
      title,
      data: matchingSkills.filter((skill) => getSectionTitle(skill) === title),
    }))
    .filter(({ data }) => data.length > 0);
}
