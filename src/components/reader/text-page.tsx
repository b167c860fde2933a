import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { JoinInCue } from '@/components/reader/join-in-cue';
import { PageFrame, type PageProps } from '@/components/reader/page-frame';
import { getPageLabel } from '@/components/reader/reader-layout';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useStoryTextStyle } from '@/hooks/use-story-text-style';
import { findSentenceIndex, findSentenceRange } from '@/services/narration/timings';
import { usePlayerStore } from '@/store/player-store';
import { addDirectionMark, getDirectionMark } from '@/utils/text';

/** The part of `text` that is being read aloud. It changes once a sentence, on that page only. */
function useSpokenRange(storyId: string, pageNumber: number, text: string) {
  return usePlayerStore(
    useShallow(({ story, narration, positionMs }) => {
      if (story?.id !== storyId || !narration) return null;
      const sentenceIndex = findSentenceIndex(narration.timings, positionMs);
      if (narration.timings[sentenceIndex]?.pageIndex !== pageNumber - 1) return null;
      return findSentenceRange(text, narration.timings, sentenceIndex);
    }),
  );
}

export const TextPage = memo(function TextPage({
  isCircleTime,
  ...props
}: PageProps & { isCircleTime: boolean }) {
  const { story, pageNumber } = props;
  const text = story.pages[pageNumber - 1] ?? '';
  const { hasLargeText } = useLayout();
  const textStyle = useStoryTextStyle(story.readingLevel, isCircleTime);
  const range = useSpokenRange(story.id, pageNumber, text);

  return (
    <PageFrame
      {...props}
      hasLargePicture={isCircleTime}
      scrollFraction={range ? range.start / text.length : undefined}
    >
      <View style={styles.header}>
        {!hasLargeText && (
          <Text variant="coverTitle" color="mutedText" numberOfLines={1} style={styles.title}>
            {addDirectionMark(story.title)}
          </Text>
        )}
        <Text variant="caption" color="mutedText">
          {getPageLabel(story, pageNumber)}
        </Text>
      </View>
      <Text color="pageText" style={textStyle}>
        {getDirectionMark(text)}
        {range ? (
          <>
            {text.slice(0, range.start)}
            <Text color="accent" style={[textStyle, styles.spoken]}>
              {text.slice(range.start, range.end)}
            </Text>
            {text.slice(range.end)}
          </>
        ) : (
          text
        )}
      </Text>
      {isCircleTime && story.joinInCue ? <JoinInCue cue={story.joinInCue} /> : null}
    </PageFrame>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  spoken: { textDecorationLine: 'underline' },
});
