import { useEffect, useEffectEvent } from 'react';

import { useProfileStore } from '@/store/profile-store';

/** Calls `onAdded` when a profile appears, so that a form can select the child just added from it. */
export function useAddedChild(onAdded: (childId: string) => void): void {
  const reportChild = useEffectEvent(onAdded);
  useEffect(
    () =>
      useProfileStore.subscribe(({ children }, previous) => {
        const previousIds = new Set(previous.children.map(({ id }) => id));
        const addedChild = children.find(({ id }) => !previousIds.has(id));
        if (addedChild) reportChild(addedChild.id);
      }),
    [],
  );
}
