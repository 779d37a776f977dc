import {CODE_DIGIT_COUNT, CODE_LIFETIME_MIN} from '@sotto/domain/auth';
import type {ReactElement} from 'react';

import {FormIntro} from '../../../components/features/account/FormIntro';
import {Screen, ScreenHeader} from '../../../components/layout';
import {AppText, Button, CodeInput} from '../../../components/ui';
import type {ScreenProps} from '../../../navigation/routes';
import {SIGN_IN_ARTWORK} from '../signInArtwork';
import {ResendButton} from './ResendButton';
import {useVerifyCode} from './useVerifyCode';

export function VerifyCode({
  navigation,
  route,
}: ScreenProps<'VerifyCode'>): ReactElement {
  const {email} = route.params;
  const form = useVerifyCode(email);
  return (
    <Screen
      artwork={SIGN_IN_ARTWORK}
      gap="xl"
      header={<ScreenHeader onBack={navigation.goBack} />}
      footer={
        <Button
          label="Sign in"
          isLoading={form.verifyCode.isPending}
          onPress={form.submitCode}
        />
      }>
      <FormIntro title="Check your email">
        Your code works for {CODE_LIFETIME_MIN} minutes. We sent it to{' '}
        <AppText variant="bodyLarge" color="accent">
          {email}
        </AppText>
      </FormIntro>
      <CodeInput
        label={`${CODE_DIGIT_COUNT}-digit code`}
        value={form.code}
        error={form.errorMessage}
        autoFocus
        onChangeText={form.setCode}
        onComplete={form.verifyCode.run}
      />
      <ResendButton sentAtMs={form.sentAtMs} resendCode={form.resendCode} />
    </Screen>
  );
}
