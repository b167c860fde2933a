import { useNavigation } from '@react-navigation/native';
import { getDayOfYear } from 'date-fns';
import { useMemo, useState } from 'react';

import { MomentSheet } from '@/components/builder/moment-sheet';
import { AttendanceSheet } from '@/components/groups/attendance-sheet';
import { describeAttendance, needsMoreMembers } from '@/components/groups/group-attendance';
import { useAttendance } from '@/components/groups/use-attendance';
import { HomeCard } from '@/components/home/home-card';
import { CardLinkRow } from '@/components/provider/card-link-row';
import { GroupSwitcher } from '@/components/provider/group-switcher';
import { getRoomMoments } from '@/components/provider/room-moments';
import { roomScene, rotateByDay } from '@/components/provider/room-scene';
import { Button } from '@/components/ui/button';
import { Grid } from '@/components/ui/grid';
import { Notice } from '@/components/ui/notice';
import { waitForSheetDismissal } from '@/components/ui/sheet';
import { Tile } from '@/components/ui/tile';
import { useCreateStory } from '@/hooks/use-create-story';
import type { Group } from '@/services/api/types';
import { useIsOnline } from '@/store/connectivity-store';
import { convertToHero } from '@/utils/children';

interface GroupCardProps {
  group: Group;
  now: Date;
  onQuickStory: () => void;
}

/** One tap on a moment starts a story for everyone who is here today. */
export function GroupCard({ group, now, onQuickStory }: GroupCardProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const attendance = useAttendance(group);
  const { presentMembers } = attendance;
  const dayOfYear = getDayOfYear(now);
  const heroes = useMemo(
    () => rotateByDay(presentMembers, dayOfYear).map(convertToHero),
    [presentMembers, dayOfYear],
  );
  const { createStory, isCreating, error } = useCreateStory();
  const [lastSetting, setLastSetting] = useState('');
  const [openSheet, setOpenSheet] = useState<'attendance' | 'moments' | null>(null);
  const isIncomplete = needsMoreMembers(attendance);
  const canCreate = isOnline && !isIncomplete && presentMembers.length > 0;
  const isDisabled = !canCreate || isCreating;

  function startStory(setting: string) {
    setLastSetting(setting);
    void createStory({ groupId: group.id, childIds: presentMembers.map(({ id }) => id), setting });
  }

  return (
    <HomeCard scene={roomScene} heroes={heroes}>
      <GroupSwitcher
        group={group}
        description={`${describeAttendance(attendance)}${canCreate ? ' · one tap starts a story' : ''}`}
        onQuickStory={onQuickStory}
      />
      {isIncomplete ? (
        <Notice
          message="A group story needs at least two children."
          action={{
            label: 'Add a child',
            onPress: () => navigation.navigate('GroupEditor', { groupId: group.id }),
          }}
        />
      ) : (
        <>
          <Grid columnCount={3}>
            {getRoomMoments(now).map((moment) => (
              <Tile
                key={moment.label}
                {...moment}
                disabled={isDisabled}
                onPress={() => startStory(moment.label)}
              />
            ))}
          </Grid>
          <CardLinkRow>
            <Button
              variant="link"
              label="More moments"
              isDisabled={isDisabled}
              onPress={() => setOpenSheet('moments')}
            />
            <Button variant="link" label="Who’s here?" onPress={() => setOpenSheet('attendance')} />
          </CardLinkRow>
        </>
      )}
      {canCreate && (
        <Notice
          kind="error"
          message={error?.message}
          action={{ label: 'Retry', onPress: () => startStory(lastSetting) }}
        />
      )}
      <Button
        icon="sparkles"
        label="New story"
        isLoading={isCreating}
        onPress={() =>
          navigation.navigate('Builder', isIncomplete ? undefined : { groupId: group.id })
        }
      />
      {openSheet === 'attendance' && (
        <AttendanceSheet group={group} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'moments' && (
        <MomentSheet
          onSelect={(setting) => waitForSheetDismissal().then(() => startStory(setting))}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </HomeCard>
  );
}
