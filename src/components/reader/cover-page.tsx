import { memo } from 'react';

import { JoinInCue } from '@/components/reader/join-in-cue';
import { PageFrame, type PageProps } from '@/components/reader/page-frame';
import { Text } from '@/components/ui/text';
import { getDedication } from '@/utils/stories';
import { formatCount } from '@/utils/text';

export const CoverPage = memo(function CoverPage(props: PageProps) {
  const { story } = props;
  return (
    <PageFrame {...props} hasLargePicture>
      <Text role="heading" aria-level={1} variant="display" color="pageText" isCentered>
        {story.title}
      </Text>
      <Text color="mutedText" isCentered>
        {getDedication(story)} · {formatCount(story.pages.length, 'page')}
      </Text>
      {story.joinInCue ? <JoinInCue cue={story.joinInCue} /> : null}
    </PageFrame>
  );
});
