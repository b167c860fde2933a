import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';

import { LegalLinks } from '@/components/account/legal-links';
import { Button } from '@/components/ui/button';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { OptionRow } from '@/components/ui/option-row';
import { Text } from '@/components/ui/text';
import { WelcomeArt } from '@/components/welcome/welcome-art';
import { roleOptions } from '@/constants/story-options';
import { sizes, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import type { ScreenProps } from '@/navigation/routes';
import { accountApi } from '@/services/api/account-api';
import { useAccountStore } from '@/store/account-store';
import { useSettingsStore } from '@/store/settings-store';
import { useTokenStore } from '@/store/token-store';
import { setServerErrors } from '@/utils/forms';

/** Below this window height, the roles lose their descriptions so that the button stays in view. */
const COMPACT_HEIGHT = 700;

const signInSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .regex(z.regexes.unicodeEmail, 'Enter an email address like name@example.com.'),
});

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height, isTablet, isLandscape } = useLayout();
  const isCompact = height < COMPACT_HEIGHT;
  const regularVariant = isTablet ? 'largeDisplay' : 'display';
  const role = useSettingsStore((settings) => settings.signInRole);
  const hasExpired = useTokenStore((state) => state.hasExpired);
  const previousEmail = useAccountStore((state) => state.user?.email);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: previousEmail ?? '' },
  });
  const { errors, isSubmitting } = form.formState;

  const sendCode = form.handleSubmit(async ({ email }) => {
    try {
      await accountApi.sendSignInEmail(email);
      navigation.navigate('Code', { email });
    } catch (error) {
      setServerErrors(form, error);
    }
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.background[2] }]}
    >
      <FormScrollView contentContainerStyle={[styles.scrollContent, isLandscape && styles.row]}>
        <WelcomeArt />
        <View
          style={[styles.column, isLandscape && styles.sideColumn, isTablet && styles.tabletColumn]}
        >
          <View style={styles.pitch}>
            <Text
              role="heading"
              aria-level={1}
              variant={isCompact ? 'storyTitle' : regularVariant}
              isCentered
            >
              Every child is the hero
            </Text>
            <Text variant={isCompact ? 'caption' : 'body'} color="mutedText" isCentered>
              Three free stories a month. No card needed.
            </Text>
          </View>
          <View role="radiogroup" aria-label="Your role" style={styles.roles}>
            {roleOptions.map(({ value, description, ...option }) => (
              <OptionRow
                key={value}
                {...option}
                description={isCompact ? undefined : description}
                isSelected={value === role}
                onPress={() => useSettingsStore.setState({ signInRole: value })}
              />
            ))}
          </View>

          <View style={[styles.form, { paddingBottom: insets.bottom }]}>
            {hasExpired && !errors.root && (
              <Notice message="Please sign in again. Your changes are safe on this phone." />
            )}
            <Notice
              kind="error"
              message={errors.root?.message}
              action={{ label: 'Retry', onPress: sendCode }}
            />
            <FormTextField
              control={form.control}
              name="email"
              label="Your email"
              isLabelHidden
              placeholder="Your email"
              icon="mail-outline"
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="send"
              onSubmitEditing={() => sendCode()}
            />
            <Button label="Email me a code" isLoading={isSubmitting} onPress={sendCode} />
            <LegalLinks />
          </View>
        </View>
      </FormScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.screenMargin,
  },
  row: { flexDirection: 'row' },
  sideColumn: { width: '50%', paddingTop: spacing.lg },
  tabletColumn: { paddingVertical: spacing.xl },
  pitch: { gap: 2, marginBottom: spacing.md },
  roles: { gap: spacing.sm, paddingBottom: spacing.xs },
  form: { gap: spacing.sm, paddingTop: spacing.sm },
});
