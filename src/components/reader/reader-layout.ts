import type { ReadingLevel, Scene, Story } from '@/services/api/types';
import { COVER_PAGE_NUMBER, getClosingPageNumber } from '@/store/reading-position-store';
import { getCoverScene } from '@/utils/stories';

const STORY_TEXT_STYLES: Record<ReadingLevel, { fontSize: number; lineHeight: number }> = {
  pre_reader: { fontSize: 24, lineHeight: 36 },
  early: { fontSize: 22, lineHeight: 34 },
  developing: { fontSize: 20, lineHeight: 32 },
  fluent: { fontSize: 19, lineHeight: 30 },
};
const TABLET_SCALE = 1.3;
const CIRCLE_TIME_SCALE = 1.25;
// Beyond this, a long word no longer fits one line of a 320 pt screen.
const MAX_PHONE_SCALE = 2.4;

/** Fractions of the page's width, and of it per second. */
const TURN_DISTANCE = 0.3;
const VELOCITY_PROJECTION_SECONDS = 0.2;

interface StoryTextOptions {
  readingLevel: ReadingLevel;
  /** The product of the system's, the app's and the Reader's text size. */
  textScale: number;
  isTablet: boolean;
  isCircleTime: boolean;
}

export function getStoryTextStyle(options: StoryTextOptions) {
  const { readingLevel, textScale, isTablet, isCircleTime } = options;
  const phoneScale = Math.min(textScale * (isCircleTime ? CIRCLE_TIME_SCALE : 1), MAX_PHONE_SCALE);
  const scale = phoneScale * (isTablet ? TABLET_SCALE : 1);
  const { fontSize, lineHeight } = STORY_TEXT_STYLES[readingLevel];
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

/** Returns 1 for the next page, -1 for the previous one, and 0 for a drag that was too short. */
export function getTurnDirection(translationX: number, velocityX: number, width: number): number {
  'worklet';
  const projectedDistance = (translationX + velocityX * VELOCITY_PROJECTION_SECONDS) / width;
  const isReversed = projectedDistance * translationX < 0;
  if (isReversed || Math.abs(projectedDistance) < TURN_DISTANCE) return 0;
  return projectedDistance < 0 ? 1 : -1;
}

export function getPageScene(story: Story, pageNumber: number): Scene | undefined {
  if (pageNumber === COVER_PAGE_NUMBER) return getCoverScene(story);
  return story.scenes[Math.min(pageNumber, story.pages.length) - 1];
}

export function getPageLabel(story: Story, pageNumber: number): string {
  if (pageNumber === COVER_PAGE_NUMBER) return 'Cover';
  if (pageNumber === getClosingPageNumber(story)) return 'The end';
  return `Page ${pageNumber} of ${story.pages.length}`;
}

/** The heroes' names of a group story that was made without profiles; otherwise empty. */
export function getTypedNames({ heroes, groupId }: Story): string[] {
  if (groupId || heroes.some((hero) => hero.childId)) return [];
  return heroes.map((hero) => hero.name).filter(Boolean);
}
