import { useNavigation } from '@react-navigation/native';

import { HomeCard } from '@/components/home/home-card';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { coverHero, dayScene, nightScene } from '@/constants/sample-scenes';
import { useLatestHero } from '@/hooks/use-latest-hero';
import { convertToHero } from '@/utils/children';
import { getDayPeriod } from '@/utils/dates';
import { fitsHeadline } from '@/utils/text';

export function ParentCard({ now }: { now: Date }) {
  const navigation = useNavigation();
  const child = useLatestHero();
  const isEvening = getDayPeriod(now) === 'evening';
  const heroName = child && fitsHeadline(child.heroFirstName) ? child.heroFirstName : 'your hero';

  return (
    <HomeCard
      scene={isEvening ? nightScene : dayScene}
      heroes={[child ? convertToHero(child) : coverHero]}
    >
      <Text variant="storyTitle">
        {child
          ? `Where will ${heroName} go ${isEvening ? 'tonight' : 'today'}?`
          : 'Make your child the hero'}
      </Text>
      <Button icon="sparkles" label="New story" onPress={() => navigation.navigate('StoryType')} />
    </HomeCard>
  );
}
