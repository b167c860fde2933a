import type { PictogramName } from '@/constants/pictogram-images';
import skillRecords from '@/data/coping-skills.json';
import themeRecords from '@/data/themes.json';

interface CatalogSection {
  title: string;
  pictogram: PictogramName;
}

/** The first five follow CASEL's competencies; `resilience` is the app's own. */
export const domains = {
  self_awareness: { title: 'Self-awareness', pictogram: 'mirror' },
  self_management: { title: 'Self-management', pictogram: 'balloon' },
  social_awareness: { title: 'Social awareness', pictogram: 'globe-showing-americas' },
  relationship_skills: { title: 'Relationship skills', pictogram: 'handshake' },
  responsible_decision_making: { title: 'Responsible decisions', pictogram: 'compass' },
  resilience: { title: 'Change and resilience', pictogram: 'seedling' },
} satisfies Record<string, CatalogSection>;

export const skillCategories = {
  breathing: { title: 'Breathing', pictogram: 'wind-face' },
  grounding: { title: 'Grounding', pictogram: 'evergreen-tree' },
  muscle_relaxation: { title: 'Relaxing the body', pictogram: 'sleeping-face' },
  movement: { title: 'Movement', pictogram: 'waving-hand' },
  reappraisal: { title: 'Helpful thinking', pictogram: 'light-bulb' },
  problem_solving: { title: 'Problem solving', pictogram: 'compass' },
  gradual_approach: { title: 'Small brave steps', pictogram: 'running-shoe' },
  asking_for_help: { title: 'Asking for help', pictogram: 'speech-balloon' },
} satisfies Record<string, CatalogSection>;

export type DomainId = keyof typeof domains;
export type SkillCategoryId = keyof typeof skillCategories;

export const domainIds = Object.keys(domains) as DomainId[];
export const skillCategoryIds = Object.keys(skillCategories) as SkillCategoryId[];

export interface Theme {
  id: string;
  domain: DomainId;
  title: string;
  description: string;
  freeTier: boolean;
  suggestedSkillId: string;
}

export interface Skill {
  id: string;
  title: string;
  category: SkillCategoryId;
  childExplanation: string;
  steps: string[];
  freeTier: boolean;
}

// The JSON files are generated copies of those in server/internal/sel.
export const themes = themeRecords as Theme[];
export const skills = skillRecords as Skill[];

const themesById = new Map(themes.map((theme) => [theme.id, theme]));
const skillsById = new Map(skills.map((skill) => [skill.id, skill]));

/** Undefined for an id that a newer server has added. */
export function findTheme(themeId: string | undefined): Theme | undefined {
  return themeId === undefined ? undefined : themesById.get(themeId);
}

/** Undefined for an id that a newer server has added. */
export function findSkill(skillId: string | undefined): Skill | undefined {
  return skillId === undefined ? undefined : skillsById.get(skillId);
}
