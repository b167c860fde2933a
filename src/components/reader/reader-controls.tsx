import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NarrationStatus } from '@/components/narration/narration-status';
import { PlayButton } from '@/components/narration/play-button';
import { SpeedButton } from '@/components/narration/speed-button';
import { TextSizeSheet } from '@/components/reader/text-size-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { sizes, spacing } from '@/constants/theme';
import type { Story } from '@/services/api/types';
import { useStoryPlayer } from '@/store/player-store';
import { COVER_PAGE_NUMBER, getClosingPageNumber } from '@/store/reading-position-store';

interface ReaderControlsProps {
  story: Story;
  pageNumber: number;
  /** Leaves more room for the page. */
  isCompact: boolean;
  onTurn: (pageNumber: number) => void;
}

export function ReaderControls({ story, pageNumber, isCompact, onTurn }: ReaderControlsProps) {
  const insets = useSafeAreaInsets();
  const hasFailed = useStoryPlayer(story.id, ({ status }) => status === 'failed');
  const [isTextSizeOpen, setIsTextSizeOpen] = useState(false);

  return (
    <View style={[styles.controls, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
      {(!isCompact || hasFailed) && <NarrationStatus story={story} pageNumber={pageNumber} />}
      <View style={styles.buttons}>
        <SpeedButton />
        <IconButton
          icon="chevron-back"
          label="Previous page"
          disabled={pageNumber === COVER_PAGE_NUMBER}
          onPress={() => onTurn(pageNumber - 1)}
        />
        <PlayButton story={story} pageNumber={pageNumber} size={isCompact ? 52 : 68} />
        <IconButton
          icon="chevron-forward"
          label="Next page"
          disabled={pageNumber === getClosingPageNumber(story)}
          onPress={() => onTurn(pageNumber + 1)}
        />
        <IconButton icon="text" label="Text size" onPress={() => setIsTextSizeOpen(true)} />
      </View>
      {isTextSizeOpen && <TextSizeSheet onClose={() => setIsTextSizeOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.screenMargin,
  },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.xs,
  },
});
