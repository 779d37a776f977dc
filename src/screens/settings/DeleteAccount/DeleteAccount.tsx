import {type ReactElement, useState} from 'react';

import {ExportDataRow} from '../../../components/features/account/ExportDataRow';
import {FormIntro} from '../../../components/features/account/FormIntro';
import {Screen, ScreenHeader} from '../../../components/layout';
import {ConfirmSheet} from '../../../components/modals';
import {Button, ListGroup, Notice} from '../../../components/ui';
import {useDeleteAccount} from '../../../hooks/account/useDeleteAccount';
import {useOpenSubscriptionPage} from '../../../hooks/membership/useOpenSubscriptionPage';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {DeletedDataList} from './DeletedDataList';

export function DeleteAccount(): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const openSubscriptionPage = useOpenSubscriptionPage();
  const deleteAccount = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen
      gap="gutter"
      header={
        <ScreenHeader title="Delete account" onBack={navigation.goBack} />
      }
      footer={
        <Button
          label={isOnline ? 'Delete my account' : 'Reconnect to delete'}
          variant="destructive"
          isDisabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      }>
      <FormIntro title="Before you go">
        Your account and everything in it are erased right away, and can’t be
        brought back.
      </FormIntro>
      <Notice
        icon="credit-card"
        title="Cancel your subscription separately"
        message="Deleting your account doesn’t stop the store from billing you."
        action={{
          label: 'Open store subscriptions',
          onPress: openSubscriptionPage,
        }}
      />
      <DeletedDataList />
      <ListGroup title="Keep a copy">
        <ExportDataRow />
      </ListGroup>
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete your account for good?"
        message="This can’t be undone. If you signed in with Apple, Apple will ask you to confirm."
        confirmLabel="Delete everything"
        cancelLabel="Keep my account"
        isDestructive
        isLoading={deleteAccount.isPending}
        error={deleteAccount.errorMessage}
        onConfirm={deleteAccount.run}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
