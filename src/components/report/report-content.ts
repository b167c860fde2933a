import { getStoryDate } from '@/components/library/story-filters';
import type { PrintedStory } from '@/components/pdf/story-pages';
import { findSkill, findTheme, type Skill, type Theme } from '@/data/sel-catalog';
import type { ParentReport, Story } from '@/services/api/types';
import { summarizeStory } from '@/store/library-store';

/** All that goes home. Nothing in it comes from the student's profile, so neither surname nor `studentRef` can. */
export interface ReportContent {
  firstName: string;
  sessionDate: Date;
  theme: Theme | undefined;
  skill: Skill | undefined;
  summary: string;
  questions: string[];
  homeTip: string;
  story: PrintedStory;
}

export function buildReportContent(story: Story, report: ParentReport): ReportContent {
  const { title, pages, scenes, heroes } = story;
  return {
    firstName: heroes[0]?.name ?? '',
    sessionDate: getStoryDate(summarizeStory(story)),
    theme: findTheme(story.themeId),
    skill: findSkill(story.skillId),
    summary: report.summary,
    questions: report.questions,
    homeTip: report.homeTip,
    story: { title, pages, scenes, heroes },
  };
}
