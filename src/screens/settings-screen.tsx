import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import { AccountSettings } from '@/components/settings/account-settings';
import { DisplaySettings } from '@/components/settings/display-settings';
import { NarrationSettings } from '@/components/settings/narration-settings';
import { RoleSettings } from '@/components/settings/role-settings';
import { SubscriptionCard } from '@/components/settings/subscription-card';
import { Grid } from '@/components/ui/grid';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

export function SettingsScreen() {
  const { isTablet } = useLayout();
  return (
    <Screen title="Settings">
      <Grid columnCount={isTablet ? 2 : 1} gap={spacing.lg}>
        <View style={styles.column}>
          <SubscriptionCard />
          <RoleSettings />
          <DisplaySettings />
        </View>
        <View style={styles.column}>
          <NarrationSettings />
          <AccountSettings />
        </View>
      </Grid>
      <Text variant="caption" color="mutedText" isCentered>
        Fablelamp {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ column: { gap: spacing.lg } });
