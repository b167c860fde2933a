import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { FreeStoryCount } from '@/components/billing/free-story-count';
import { PageFrame, type PageProps } from '@/components/reader/page-frame';
import { getTypedNames } from '@/components/reader/reader-layout';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { SpotImage } from '@/components/ui/spot-image';
import { Text } from '@/components/ui/text';
import { limits } from '@/constants/limits';
import { sizes, spacing } from '@/constants/theme';
import { useCreateStory } from '@/hooks/use-create-story';
import type { Story } from '@/services/api/types';
import { useIsOnline } from '@/store/connectivity-store';
import { COVER_PAGE_NUMBER } from '@/store/reading-position-store';

function NextStoryActions({ story }: { story: Story }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { createStory, isCreating, error } = useCreateStory();
  const typedNames = getTypedNames(story);

  return (
    <>
      <OfflineBanner />
      <Notice kind="error" message={error?.message} />
      <Button
        icon="sparkles"
        label="Another like this"
        isDisabled={!isOnline}
        isLoading={isCreating}
        onPress={() => createStory({ repeatStoryId: story.id })}
      />
      <FreeStoryCount />
      {typedNames.length >= limits.minGroupSize && (
        <Button
          variant="secondary"
          icon="people"
          label="Save as a group"
          onPress={() =>
            navigation.navigate('Roster', {
              text: typedNames.join('\n'),
              age: story.heroes[0]?.age,
            })
          }
        />
      )}
    </>
  );
}

interface ClosingPageProps extends PageProps {
  isLocked: boolean;
  onTurn: (pageNumber: number) => void;
}

export const ClosingPage = memo(function ClosingPage({
  isLocked,
  onTurn,
  ...props
}: ClosingPageProps) {
  const { story, isCurrent } = props;
  return (
    <PageFrame {...props}>
      <View style={styles.heading}>
        <SpotImage name="the-end" size={72} />
        <Text role="heading" aria-level={2} variant="display" color="pageText">
          The end
        </Text>
      </View>
      {/* A page that is off screen must hold nothing that can take the keyboard's focus. */}
      {isCurrent && (
        <View style={styles.actions}>
          {!isLocked && story.mode !== 'counselor' && <NextStoryActions story={story} />}
          <Button
            variant="secondary"
            icon="refresh"
            label="Read it again"
            onPress={() => onTurn(COVER_PAGE_NUMBER)}
          />
        </View>
      )}
    </PageFrame>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  actions: { width: '100%', maxWidth: sizes.formMaxWidth, alignSelf: 'center', gap: spacing.md },
});
