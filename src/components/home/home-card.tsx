import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { FreeStoryCount } from '@/components/billing/free-story-count';
import { SceneView } from '@/components/scene/scene-view';
import { Card } from '@/components/ui/card';
import { spacing } from '@/constants/theme';
import type { Scene, StoryHero } from '@/services/api/types';

/** Home's main card: a picture, the audience's own controls and the free stories left. */
export function HomeCard({
  scene,
  heroes,
  children,
}: PropsWithChildren<{ scene: Scene; heroes: StoryHero[] }>) {
  return (
    <Card isFlush>
      <SceneView scene={scene} heroes={heroes} style={styles.picture} />
      <View style={styles.content}>
        {children}
        <FreeStoryCount />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 1.7 },
  content: { padding: 14, gap: spacing.md },
});
