import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { SessionCard } from '@/components/counselor/session-card';
import { StudentHeading, ThemeHeading } from '@/components/counselor/session-headings';
import type { SessionRow } from '@/components/counselor/sessions';
import { useSessionMenu } from '@/components/counselor/use-session-menu';
import { listContentStyle } from '@/components/ui/screen';
import { spacing } from '@/constants/theme';
import { usePullToSync } from '@/hooks/use-pull-to-sync';

interface SessionListProps {
  rows: SessionRow[];
  emptyState: ReactElement;
}

export function SessionList({ rows, emptyState }: SessionListProps) {
  const { openMenu, sheets } = useSessionMenu();
  const refreshProps = usePullToSync();
  const listRef = useRef<FlatList<SessionRow>>(null);
  useScrollToTop(listRef);

  function renderRow({ item: row }: { item: SessionRow }) {
    switch (row.type) {
      case 'student':
        return <StudentHeading student={row.student} sessionCount={row.sessionCount} />;
      case 'theme':
        return <ThemeHeading themeId={row.themeId} />;
      case 'session':
        return <SessionCard summary={row.summary} onOpenMenu={openMenu} />;
    }
  }

  return (
    <>
      <FlatList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        ListEmptyComponent={emptyState}
        initialNumToRender={14}
        windowSize={7}
        {...refreshProps}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[listContentStyle, styles.content]}
      />
      {sheets}
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm, paddingTop: 0 } });
