import { useNavigation } from '@react-navigation/native';

import { ChildrenEmptyState } from '@/components/children/children-empty-state';
import { ProfileList } from '@/components/children/profile-list';
import { RejectedEdits } from '@/components/sync/rejected-edits';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { selectMode, useAccountStore } from '@/store/account-store';
import { useProfileStore } from '@/store/profile-store';

export function ChildrenScreen() {
  const navigation = useNavigation();
  const isCounselorMode = useAccountStore(selectMode) === 'counselor';
  const hasProfiles = useProfileStore(
    ({ children, groups }) => children.length > 0 || (!isCounselorMode && groups.length > 0),
  );
  const title = isCounselorMode ? 'Students' : 'Children';
  const addLabel = isCounselorMode ? 'Add a student' : 'Add a child';

  if (!hasProfiles) {
    return (
      <Screen title={title}>
        <RejectedEdits />
        <ChildrenEmptyState addLabel={addLabel} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      hasOwnScroll
      headerAction={
        <IconButton
          icon="add"
          label={addLabel}
          onPress={() => navigation.navigate('ChildEditor')}
        />
      }
    >
      <ProfileList isCounselorMode={isCounselorMode} />
    </Screen>
  );
}
