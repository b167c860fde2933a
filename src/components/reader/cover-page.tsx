import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { JoinInCue } from '@/components/reader/join-in-cue';
import { PageFrame, type PageProps } from '@/components/reader/page-frame';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { getDedication, getHeroLabel } from '@/utils/stories';
import { addDirectionMark, fitsHeadline, getDirectionMark } from '@/utils/text';

export const CoverPage = memo(function CoverPage(props: PageProps) {
  const { story } = props;
  const { isTablet } = useLayout();
  const phoneVariant = fitsHeadline(story.title) ? 'display' : 'storyTitle';
  return (
    <PageFrame {...props} hasLargePicture>
      <Text
        role="heading"
        aria-level={1}
        variant={isTablet ? 'largeDisplay' : phoneVariant}
        color="pageText"
        isCentered
        style={styles.title}
      >
        {addDirectionMark(story.title)}
      </Text>
      <Text color="mutedText" isCentered>
        {getDedication(story) + getDirectionMark(getHeroLabel(story))} · {story.pages.length}
        &nbsp;pages
      </Text>
      {story.joinInCue ? <JoinInCue cue={story.joinInCue} /> : null}
    </PageFrame>
  );
});

const styles = StyleSheet.create({ title: { marginTop: spacing.sm } });
