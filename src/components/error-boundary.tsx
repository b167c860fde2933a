import { Component, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Sky } from '@/components/ui/sky';
import { spacing } from '@/constants/theme';

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <View style={styles.screen}>
        <Sky />
        <EmptyState
          image="error"
          title="Something went wrong"
          message="Your stories and profiles are safe."
        >
          <Button label="Back to Home" onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </View>
    );
  }
}

const styles = StyleSheet.create({ screen: { flex: 1, padding: spacing.screenMargin } });
