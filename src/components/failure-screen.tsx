import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Sky } from '@/components/ui/sky';
import { spacing } from '@/constants/theme';

interface FailureScreenProps {
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

/** Replaces the whole app, so it needs no navigator. */
export function FailureScreen({ title, message, action }: FailureScreenProps) {
  return (
    <View style={styles.screen}>
      <Sky />
      <EmptyState image="error" title={title} message={message}>
        <Button {...action} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, padding: spacing.screenMargin } });
