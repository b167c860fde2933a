import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClosingPage } from '@/components/reader/closing-page';
import { CoverPage } from '@/components/reader/cover-page';
import { Pager } from '@/components/reader/pager';
import { ReaderControls } from '@/components/reader/reader-controls';
import { getPageLabel, getPageScene } from '@/components/reader/reader-layout';
import { TextPage } from '@/components/reader/text-page';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import { usePageNumber } from '@/hooks/use-page-number';
import { useTheme } from '@/hooks/use-theme';
import type { Story } from '@/services/api/types';
import { usePlayerStore } from '@/store/player-store';
import { COVER_PAGE_NUMBER, getClosingPageNumber } from '@/store/reading-position-store';

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

interface BookProps {
  story: Story;
  isCircleTime?: boolean;
  /** Removes every action that leads away from the story. */
  isLocked?: boolean;
}

/** The pages and their controls. Its children are drawn over the picture. */
export function Book({
  story,
  isCircleTime = false,
  isLocked = false,
  children,
}: PropsWithChildren<BookProps>) {
  const { colors } = useTheme();
  const { isLandscape, isTablet } = useLayout();
  const isFocused = useIsFocused();
  const hasSleepTimer = usePlayerStore(({ sleepTimer }) => sleepTimer !== null);
  const { pageNumber, turnToPage } = usePageNumber(story);
  const closingPageNumber = getClosingPageNumber(story);
  const isNight = getPageScene(story, pageNumber)?.timeOfDay === 'night';
  useAnnouncement(getPageLabel(story, pageNumber));

  function renderPage(renderedNumber: number) {
    const props = { story, pageNumber: renderedNumber, isCurrent: renderedNumber === pageNumber };
    if (renderedNumber === COVER_PAGE_NUMBER) return <CoverPage {...props} />;
    if (renderedNumber === closingPageNumber)
      return <ClosingPage {...props} isLocked={isLocked} onTurn={turnToPage} />;
    return <TextPage {...props} isCircleTime={isCircleTime} />;
  }

  return (
    <View style={[styles.book, { backgroundColor: colors.page }]}>
      {isFocused && <StatusBar style={isNight ? 'light' : 'dark'} />}
      {isFocused && !hasSleepTimer && <KeepAwake />}
      {children}
      <Pager
        pageNumber={pageNumber}
        lastPageNumber={closingPageNumber}
        onTurn={turnToPage}
        renderPage={renderPage}
      />
      <ReaderControls
        story={story}
        pageNumber={pageNumber}
        isCompact={isCircleTime || (isLandscape && !isTablet)}
        onTurn={turnToPage}
      />
    </View>
  );
}

const styles = StyleSheet.create({ book: { flex: 1 } });
