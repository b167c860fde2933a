import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { describeStudent } from '@/components/counselor/describe-student';
import { StudentSheet } from '@/components/counselor/student-sheet';
import { HeroAvatar } from '@/components/hero/hero-avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { OptionRow } from '@/components/ui/option-row';
import { waitForSheetDismissal } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import type { Child } from '@/services/api/types';
import { useProfileStore } from '@/store/profile-store';
import { convertToHero } from '@/utils/children';

/** With less room than this for the name, Change moves below it. */
const MIN_DETAILS_WIDTH = 100;

interface StudentPickerProps {
  student: Child | undefined;
  onChange: (childId: string) => void;
  isSheetOpen: boolean;
  onSheetOpenChange: (isOpen: boolean) => void;
  error?: string;
}

export function StudentPicker({
  student,
  onChange,
  isSheetOpen,
  onSheetOpenChange,
  error,
}: StudentPickerProps) {
  const navigation = useNavigation();
  const students = useProfileStore((state) => state.children);
  const { textScale, hasLargeText } = useLayout();
  const hasStudents = students.length > 0;
  const openSheet = () => onSheetOpenChange(true);
  const closeSheet = () => onSheetOpenChange(false);

  async function addStudent() {
    closeSheet();
    await waitForSheetDismissal();
    navigation.navigate('ChildEditor');
  }

  return (
    <View style={styles.picker}>
      {student ? (
        <Card isFlush style={styles.card}>
          {!hasLargeText && <HeroAvatar hero={convertToHero(student)} size={46} />}
          <View style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * textScale }]}>
            <Text variant="label">{student.name}</Text>
            <Text variant="caption" color="mutedText">
              {describeStudent(student)}
            </Text>
          </View>
          <Button
            variant="link"
            label="Change"
            accessibilityLabel="Change student"
            onPress={openSheet}
          />
        </Card>
      ) : (
        <OptionRow
          pictogram="backpack"
          label={hasStudents ? 'Choose a student' : 'Add a student'}
          description={hasStudents ? 'The hero of this story' : 'A first name and an age will do'}
          onPress={hasStudents ? openSheet : addStudent}
        />
      )}
      <FieldError message={error} />
      {isSheetOpen && (
        <StudentSheet
          students={students}
          selectedId={student?.id}
          onSelect={(childId) => {
            onChange(childId);
            closeSheet();
          }}
          onClose={closeSheet}
          footer={
            <Button variant="secondary" icon="add" label="New student" onPress={addStudent} />
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.md,
  },
  details: { flexGrow: 1, flexShrink: 1 },
});
