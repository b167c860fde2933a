import { waitForSheetDismissal } from '@/components/ui/sheet';
import { deleteAccount, signOut } from '@/services/session';
import { selectPlan, useAccountStore } from '@/store/account-store';
import { showDialog } from '@/store/dialog-store';
import { useEditQueueStore } from '@/store/edit-queue-store';
import { formatCount } from '@/utils/text';

export async function confirmSignOut(): Promise<void> {
  const unsentEditCount = useEditQueueStore.getState().queuedEdits.length;
  const isConfirmed = await showDialog({
    title: 'Sign out?',
    message:
      unsentEditCount > 0
        ? `${formatCount(unsentEditCount, 'change')} made on this phone ${unsentEditCount === 1 ? 'hasn’t' : 'haven’t'} reached your account and would be lost. Go online first to keep everything.`
        : 'Stories and audio are removed from this phone. They come back when you sign in.',
    actions: [
      { id: 'sign-out', label: 'Sign out', variant: unsentEditCount > 0 ? 'danger' : 'primary' },
    ],
  });
  if (isConfirmed) await signOut();
}

export async function confirmAccountDeletion(): Promise<void> {
  const account = useAccountStore.getState();
  const hasSubscription = selectPlan(account) !== 'free' && account.entitlement?.willRenew;
  const isDeletionRequested = await showDialog({
    title: 'Delete your account?',
    message: `This deletes every profile, story, narration and report.${hasSubscription ? ' It doesn’t cancel your subscription, so cancel that first.' : ''} You can export your data before you go.`,
    actions: [{ id: 'continue', label: 'Continue', variant: 'danger' }],
  });
  if (!isDeletionRequested) return;

  await waitForSheetDismissal();
  const isConfirmed = await showDialog({
    title: 'This can’t be undone',
    message: `Everything saved for ${account.user?.email} will be gone for good.`,
    actions: [{ id: 'delete', label: 'Delete everything', variant: 'danger' }],
    cancelLabel: 'Keep my account',
  });
  if (isConfirmed) await deleteAccount();
}
