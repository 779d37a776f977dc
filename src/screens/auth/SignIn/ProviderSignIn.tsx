import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Row} from '../../../components/layout';
import {AppText, Button, ErrorNotice} from '../../../components/ui';
import {useAction} from '../../../hooks/useAction';
import {useDeviceServices} from '../../../hooks/useDeviceServices';
import {signInWithPlatform} from '../../../services/account/signInWithPlatform';
import {GoogleButton} from './GoogleButton';
import {styles} from './styles';

export function ProviderSignIn(): ReactElement {
  const services = useDeviceServices();
  const signIn = useAction(() => signInWithPlatform(services));
  const {providerId, AppleButton} = services.platformSignIn;
  const ProviderButton =
    providerId === 'apple.com' ? AppleButton : GoogleButton;
  return (
    <>
      {signIn.isPending ? (
        <Button label="Signing in" isLoading />
      ) : (
        <ProviderButton onPress={signIn.run} />
      )}
      <ErrorNotice message={signIn.errorMessage} />
      <Row>
        <View style={styles.divider} />
        <AppText variant="bodySmall" color="textSecondary">
          or
        </AppText>
        <View style={styles.divider} />
      </Row>
    </>
  );
}
