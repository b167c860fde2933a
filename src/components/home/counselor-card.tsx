import { useNavigation } from '@react-navigation/native';

import { HomeCard } from '@/components/home/home-card';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { calmScene, coverHero } from '@/constants/sample-scenes';

// No student is named or drawn here, because other students see this screen.
const HEROES = [coverHero];

export function CounselorCard() {
  const navigation = useNavigation();
  return (
    <HomeCard scene={calmScene} heroes={HEROES}>
      <Text variant="storyTitle">A story for this session</Text>
      <Button
        icon="sparkles"
        label="New story"
        onPress={() => navigation.navigate('CounselorBuilder')}
      />
    </HomeCard>
  );
}
