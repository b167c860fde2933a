import { useMutation } from '@tanstack/react-query';

import { ModeSwitch } from '@/components/account/mode-switch';
import { OptionSetting } from '@/components/settings/option-setting';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { roleOptions } from '@/constants/story-options';
import type { Role } from '@/services/api/types';
import { updateUser } from '@/services/session';
import { useAccountStore } from '@/store/account-store';

export function RoleSettings() {
  const role = useAccountStore((state) => state.user?.role ?? 'parent');
  const { mutate: changeRole, error } = useMutation({
    mutationFn: (newRole: Role) => updateUser({ role: newRole }),
    onSuccess: () => useAccountStore.setState({ selectedMode: null }),
  });

  return (
    <Section title="You">
      <Card isFlush>
        <OptionSetting
          title="Role"
          icon="person"
          options={roleOptions}
          value={role}
          onChange={changeRole}
        />
      </Card>
      <Notice kind="error" message={error && `Your role wasn’t changed. ${error.message}`} />
      <ModeSwitch />
    </Section>
  );
}
