import Constants from 'expo-constants';

import { AccountSettings } from '@/components/settings/account-settings';
import { DisplaySettings } from '@/components/settings/display-settings';
import { NarrationSettings } from '@/components/settings/narration-settings';
import { RoleSettings } from '@/components/settings/role-settings';
import { SubscriptionCard } from '@/components/settings/subscription-card';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <SubscriptionCard />
      <RoleSettings />
      <DisplaySettings />
      <NarrationSettings />
      <AccountSettings />
      <Text variant="caption" color="mutedText" isCentered>
        Fablelamp {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
