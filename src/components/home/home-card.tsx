import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { FreeStoryCount } from '@/components/billing/free-story-count';
import { SceneView } from '@/components/scene/scene-view';
import { Card } from '@/components/ui/card';
import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import type { Scene, StoryHero } from '@/services/api/types';

/** Home's main card: a picture, the audience's own controls and the free stories left. */
export function HomeCard({
  scene,
  heroes,
  children,
}: PropsWithChildren<{ scene: Scene; heroes: StoryHero[] }>) {
  const { height, isTablet, isLandscape } = useLayout();
  return (
    <Card isFlush style={isLandscape && styles.row}>
      <SceneView
        scene={scene}
        heroes={heroes}
        style={isLandscape ? [styles.sidePicture, { minHeight: height * 0.4 }] : styles.picture}
      />
      <View
        style={[
          styles.content,
          isTablet && styles.tabletContent,
          isLandscape && styles.sideContent,
        ]}
      >
        {children}
        <FreeStoryCount />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  picture: { width: '100%', aspectRatio: 1.7, maxHeight: 380 },
  sidePicture: { flex: 1 },
  content: { padding: 14, gap: spacing.md },
  tabletContent: { padding: spacing.xl, gap: spacing.lg },
  sideContent: { width: '45%', justifyContent: 'center' },
});
