import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { CardLinkRow } from '@/components/provider/card-link-row';
import { GroupCard } from '@/components/provider/group-card';
import { QuickStoryCard } from '@/components/provider/quick-story-card';
import { Button } from '@/components/ui/button';
import { useAttendanceStore } from '@/store/attendance-store';
import { useProfileStore } from '@/store/profile-store';

export function ProviderCard({ now }: { now: Date }) {
  const navigation = useNavigation();
  const lastGroupId = useAttendanceStore((state) => state.lastGroupId);
  const group = useProfileStore(
    ({ groups }) => groups.find(({ id }) => id === lastGroupId) ?? groups[0],
  );
  // Holds the group that was set aside, so that a group saved afterwards takes the card again.
  const [hiddenGroupId, setHiddenGroupId] = useState<string | null>(null);

  if (group && group.id !== hiddenGroupId) {
    return (
      <GroupCard
        key={group.id}
        group={group}
        now={now}
        onQuickStory={() => setHiddenGroupId(group.id)}
      />
    );
  }
  return (
    <QuickStoryCard now={now}>
      <CardLinkRow>
        <Button variant="link" label="New story" onPress={() => navigation.navigate('Builder')} />
        {group ? (
          <Button variant="link" label="Back to my group" onPress={() => setHiddenGroupId(null)} />
        ) : (
          <Button
            variant="link"
            label="Paste a roster"
            onPress={() => navigation.navigate('Roster')}
          />
        )}
      </CardLinkRow>
    </QuickStoryCard>
  );
}
