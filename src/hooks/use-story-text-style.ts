import { getStoryTextStyle } from '@/components/reader/reader-layout';
import { useLayout } from '@/hooks/use-layout';
import type { ReadingLevel } from '@/services/api/types';
import { useSettingsStore } from '@/store/settings-store';

export function useStoryTextStyle(readingLevel: ReadingLevel, isCircleTime: boolean) {
  const { textScale, isTablet } = useLayout();
  const storyTextScale = useSettingsStore((settings) => settings.storyTextScale);
  return getStoryTextStyle({
    readingLevel,
    textScale: textScale * storyTextScale,
    isTablet,
    isCircleTime,
  });
}
