import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { SessionDateSheet } from '@/components/counselor/session-date-sheet';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { useIsOnline } from '@/store/connectivity-store';
import type { StorySummary } from '@/store/library-store';

/** One menu for a whole list. Render `sheets` outside the list, which unmounts its rows. */
export function useSessionMenu() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [menuSummary, setMenuSummary] = useState<StorySummary | null>(null);
  const [dateSummary, setDateSummary] = useState<StorySummary | null>(null);

  const sheets = (
    <>
      {menuSummary && (
        <MenuSheet
          title={menuSummary.title}
          onClose={() => setMenuSummary(null)}
          items={[
            {
              label: 'Parent Report',
              description: isOnline ? undefined : 'Needs a connection',
              icon: 'document-text-outline',
              isDisabled: !isOnline,
              onPress: () => navigation.navigate('Report', { storyId: menuSummary.id }),
            },
            {
              label: 'Change session date',
              icon: 'calendar-outline',
              onPress: () => setDateSummary(menuSummary),
            },
          ]}
        />
      )}
      {dateSummary && (
        <SessionDateSheet summary={dateSummary} onClose={() => setDateSummary(null)} />
      )}
    </>
  );
  return { openMenu: setMenuSummary, sheets };
}
