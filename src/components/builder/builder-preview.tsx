import { StyleSheet } from 'react-native';

import { SceneView } from '@/components/scene/scene-view';
import { dayScene } from '@/constants/sample-scenes';
import { radii } from '@/constants/theme';
import { useProfileStore } from '@/store/profile-store';
import { convertToHero } from '@/utils/children';

/** The selected heroes, in the height that the form leaves free on a tablet. */
export function BuilderPreview({ childIds }: { childIds: string[] }) {
  const children = useProfileStore((state) => state.children);
  const heroes = children.filter(({ id }) => childIds.includes(id)).map(convertToHero);
  const scene = {
    ...dayScene,
    heroes: heroes.map((_, heroIndex) => ({ heroIndex, pose: 'wave', mood: 'happy' })),
    description: 'The heroes of the new story meet a fox in a sunny clearing.',
  };
  return <SceneView scene={scene} heroes={heroes} style={styles.picture} />;
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, minHeight: 180, maxHeight: 420, borderRadius: radii.lg },
});
