import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { DigitField } from '@/components/ui/digit-field';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SpotImage } from '@/components/ui/spot-image';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { ScreenProps } from '@/navigation/routes';
import { accountApi } from '@/services/api/account-api';
import { convertToApiError } from '@/services/api/api-error';
import { signIn } from '@/services/session';

const CODE_DIGIT_COUNT = 6;
const RESEND_DELAY_SECONDS = 30;

export function CodeScreen({
  route: {
    params: { email },
  },
}: ScreenProps<'Code'>) {
  const [code, setCode] = useState('');
  const [resendDelay, setResendDelay] = useState(RESEND_DELAY_SECONDS);
  const verification = useMutation({
    mutationFn: (enteredCode: string) => signIn({ email, code: enteredCode }),
    onError: (error) => convertToApiError(error).code === 'invalid_code' && setCode(''),
  });
  const resend = useMutation({
    mutationFn: () => accountApi.sendSignInEmail(email),
    onSuccess: () => {
      verification.reset();
      setResendDelay(RESEND_DELAY_SECONDS);
    },
  });

  useEffect(() => {
    if (resendDelay === 0) return;
    const timer = setTimeout(() => setResendDelay(resendDelay - 1), 1000);
    return () => clearTimeout(timer);
  }, [resendDelay]);

  function changeCode(digits: string) {
    if (digits === code || verification.isPending) return;
    setCode(digits);
    if (digits.length === CODE_DIGIT_COUNT) verification.mutate(digits);
    else verification.reset();
  }

  const error = verification.error && convertToApiError(verification.error);
  const isRefused = error?.code === 'invalid_code';

  return (
    <Screen
      title="Check your email"
      footer={
        <Button
          label="Sign in"
          isDisabled={code.length < CODE_DIGIT_COUNT}
          isLoading={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
      }
    >
      <View style={styles.intro}>
        <SpotImage name="mail" size={132} />
        <Text color="mutedText" isCentered style={styles.message}>
          We sent a 6-digit code and a link to
        </Text>
        <Text variant="label" isCentered style={styles.email}>
          {email}
        </Text>
      </View>
      <DigitField
        label="6-digit code"
        digitCount={CODE_DIGIT_COUNT}
        value={code}
        onChange={changeCode}
        error={
          isRefused ? 'Code didn’t work. Check the newest email, or send a new code.' : undefined
        }
      />
      {!isRefused && (
        <Notice
          kind="error"
          message={error?.message}
          action={{ label: 'Retry', onPress: () => verification.mutate(code) }}
        />
      )}
      <Notice kind="error" message={resend.error?.message} />
      {resend.isSuccess && <Notice kind="success" message="A new code is on its way." />}
      {resendDelay > 0 ? (
        <Text variant="caption" color="mutedText" isCentered>
          Nothing yet? You can ask for a new code in {resendDelay}&nbsp;s.
        </Text>
      ) : (
        <Button
          variant="link"
          label="Send a new code"
          isLoading={resend.isPending}
          onPress={resend.mutate}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center' },
  message: { marginTop: spacing.md },
  email: { maxWidth: '100%' },
});
