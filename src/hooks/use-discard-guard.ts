import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { showDialog } from '@/store/dialog-store';

/** Asks before a back button, gesture or key drops what the user has typed. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data: { action } }) => {
    const isBackAction = action.type === 'GO_BACK' || action.type === 'POP';
    const canLeave =
      !isBackAction ||
      (await showDialog({
        title: 'Discard your changes?',
        message: 'What you entered here hasn’t been saved.',
        actions: [{ id: 'discard', label: 'Discard', variant: 'danger' }],
        cancelLabel: 'Keep editing',
      }));
    if (canLeave) navigation.dispatch(action);
  });
}
