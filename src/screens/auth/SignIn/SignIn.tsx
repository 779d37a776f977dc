import type {ReactElement} from 'react';

import {FormIntro} from '../../../components/features/account/FormIntro';
import {LegalLinks} from '../../../components/features/account/LegalLinks';
import {Screen, ScreenHeader, Stack} from '../../../components/layout';
import {AppText, Button, TextField} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {SIGN_IN_ARTWORK} from '../signInArtwork';
import {ProviderSignIn} from './ProviderSignIn';
import {styles} from './styles';
import {useSignIn} from './useSignIn';

export function SignIn(): ReactElement {
  const navigation = useAppNavigation();
  const form = useSignIn();
  return (
    <Screen
      artwork={SIGN_IN_ARTWORK}
      gap="gutter"
      header={<ScreenHeader onBack={navigation.goBack} />}
      footer={
        <Button
          label="Email me a code"
          isLoading={form.requestCode.isPending}
          onPress={form.requestCode.run}
        />
      }>
      <FormIntro title="Come on in">
        Sign in or start a new account. There’s no password to remember.
      </FormIntro>
      <ProviderSignIn />
      <TextField
        label="Email address"
        placeholder="name@example.com"
        value={form.email}
        error={form.errorMessage}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={form.setEmail}
        onSubmitEditing={form.requestCode.run}
      />
      {form.mayHaveCode && (
        <Button
          label="I already have a code"
          variant="tonal"
          isSmall
          onPress={form.openCodeScreen}
        />
      )}
      <Stack gap="none" justify="flex-end" style={styles.consent}>
        <AppText variant="caption" color="textSecondary" align="center">
          By continuing, you agree to Sotto’s terms.
        </AppText>
        <LegalLinks />
      </Stack>
    </Screen>
  );
}
