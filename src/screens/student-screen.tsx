import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { PracticedSkills } from '@/components/counselor/practiced-skills';
import { SessionCard } from '@/components/counselor/session-card';
import { getStudentId, selectSessions, sortSessions } from '@/components/counselor/sessions';
import { SessionsLoading } from '@/components/counselor/sessions-loading';
import { StudentCard } from '@/components/counselor/student-card';
import { useSessionMenu } from '@/components/counselor/use-session-menu';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { listContentStyle, Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { ScreenProps } from '@/navigation/routes';
import { useLibraryStore } from '@/store/library-store';
import { useChild } from '@/store/profile-store';
import { formatCount } from '@/utils/text';

export function StudentScreen({ navigation, route: { params } }: ScreenProps<'Student'>) {
  const { childId } = params;
  const student = useChild(childId);
  const { summaries, hasSynced } = useLibraryStore();
  const { openMenu, sheets } = useSessionMenu();
  const sessions = useMemo(
    () =>
      sortSessions(
        selectSessions(summaries).filter((session) => getStudentId(session) === childId),
      ),
    [summaries, childId],
  );

  if (!student) {
    return (
      <Screen title="Student">
        <EmptyState
          image="empty-children"
          title="This profile was deleted"
          message="Any stories you kept are in the Library, under Former students."
        >
          <Button variant="secondary" label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={student.name}
      hasOwnScroll
      headerAction={
        <IconButton
          icon="pencil"
          label="Edit profile"
          onPress={() => navigation.navigate('ChildEditor', { childId })}
        />
      }
      footer={
        <Button
          icon="sparkles"
          label="New story"
          onPress={() => navigation.navigate('CounselorBuilder', { childId })}
        />
      }
    >
      <FlatList
        tabIndex={0}
        data={sessions}
        contentContainerStyle={[listContentStyle, styles.list]}
        renderItem={({ item }) => <SessionCard showsTheme summary={item} onOpenMenu={openMenu} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <StudentCard student={student} />
            {sessions.length > 0 && (
              <>
                <PracticedSkills sessions={sessions} />
                <Section
                  title="Session history"
                  variant="section"
                  accessory={
                    <Text variant="caption" color="mutedText">
                      {formatCount(sessions.length, 'session')}
                    </Text>
                  }
                />
              </>
            )}
          </View>
        }
        ListEmptyComponent={
          hasSynced ? (
            <EmptyState
              image="empty-library"
              imageSize={120}
              title="No sessions yet"
              message={`Stories and the skills ${student.heroFirstName} practices will appear here.`}
            />
          ) : (
            <SessionsLoading />
          )
        }
      />
      {sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm }, header: { gap: spacing.lg } });
