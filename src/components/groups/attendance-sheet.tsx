import { StyleSheet, View } from 'react-native';

import { useAttendance } from '@/components/groups/use-attendance';
import { HeroAvatar } from '@/components/hero/hero-avatar';
import { ChoiceCircle } from '@/components/profile/choice-circle';
import { Button } from '@/components/ui/button';
import { Grid } from '@/components/ui/grid';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import type { Group } from '@/services/api/types';
import { setAttendance } from '@/store/attendance-store';
import { convertToHero } from '@/utils/children';

const AVATAR_SIZE = 52;

export function AttendanceSheet({ group, onClose }: { group: Group; onClose: () => void }) {
  const { members, presentMembers } = useAttendance(group);
  const { hasLargeText } = useLayout();

  return (
    <Sheet
      title="Who’s here today?"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Text color="mutedText" aria-live="polite" style={styles.summary}>
        {presentMembers.length} of {members.length} here. Tap anyone who is away. This resets
        tomorrow.
      </Text>
      <Grid columnCount={hasLargeText ? 3 : 4}>
        {members.map((child) => {
          const isPresent = presentMembers.includes(child);
          return (
            <Touchable
              key={child.id}
              role="checkbox"
              aria-label={child.name}
              aria-checked={isPresent}
              onPress={() => setAttendance([child.id], !isPresent)}
              style={styles.member}
            >
              <ChoiceCircle isSelected={isPresent}>
                <View style={!isPresent && styles.absentAvatar}>
                  <HeroAvatar hero={convertToHero(child)} size={AVATAR_SIZE} />
                </View>
              </ChoiceCircle>
              <Text variant="captionBold" isCentered numberOfLines={1} style={styles.name}>
                {child.name}
              </Text>
              {!isPresent && (
                <Text variant="caption" color="mutedText">
                  Away
                </Text>
              )}
            </Touchable>
          );
        })}
      </Grid>
      <Button
        variant="link"
        label="Everyone is here"
        onPress={() => setAttendance(group.childIds, true)}
        isDisabled={presentMembers.length === members.length}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.sm },
  // Leaves room for "Away", so that a tap does not move the other children.
  member: { minHeight: 104, alignItems: 'center', marginBottom: -spacing.sm },
  absentAvatar: { opacity: 0.35 },
  name: { maxWidth: '100%' },
});
