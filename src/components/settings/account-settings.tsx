import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';

import { confirmAccountDeletion, confirmSignOut } from '@/components/settings/account-actions';
import { Chevron } from '@/components/settings/option-setting';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { useTheme } from '@/hooks/use-theme';
import { shareAccountExport } from '@/services/account-export';
import { useIsOnline } from '@/store/connectivity-store';

export function AccountSettings() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const dataExport = useMutation({ mutationFn: shareAccountExport });
  const deletion = useMutation({ mutationFn: confirmAccountDeletion });

  return (
    <>
      <Section title="Your data">
        <Card isFlush>
          <ListRow
            icon="download"
            label="Export my data"
            description="Profiles, stories, audio and reports"
            isDisabled={!isOnline || dataExport.isPending}
            trailing={
              dataExport.isPending && (
                <ActivityIndicator
                  accessible
                  accessibilityLabel="Preparing the export"
                  color={colors.accent}
                />
              )
            }
            onPress={dataExport.mutate}
          />
          <ListRow
            icon="shield-checkmark"
            label="Privacy policy"
            trailing={<Chevron />}
            onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
          />
          <ListRow
            icon="document-text"
            label="Terms of use"
            trailing={<Chevron />}
            onPress={() => navigation.navigate('Legal', { document: 'terms' })}
          />
          <ListRow
            icon="ribbon"
            label="Licenses and credits"
            trailing={<Chevron />}
            onPress={() => navigation.navigate('Legal', { document: 'licenses' })}
          />
        </Card>
        {dataExport.isError && (
          <Notice
            kind="error"
            message="The export didn’t download."
            action={{ label: 'Retry', onPress: dataExport.mutate }}
          />
        )}
      </Section>
      <Card isFlush>
        <ListRow icon="log-out" label="Sign out" onPress={confirmSignOut} />
        <ListRow
          icon="trash"
          label="Delete account"
          isDestructive
          isDisabled={!isOnline}
          onPress={deletion.mutate}
        />
      </Card>
      <Notice
        kind="error"
        message={deletion.error && `Your account wasn’t deleted. ${deletion.error.message}`}
      />
    </>
  );
}
