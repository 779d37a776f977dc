import type {PropsWithChildren, ReactElement} from 'react';

import {MembershipLock} from '../../../components/features/membership/MembershipLock';
import {Screen, ScreenHeader} from '../../../components/layout';
import {EmptyState} from '../../../components/ui';
import {useMembership} from '../../../hooks/account/useMembership';
import {useLibraryItems} from '../../../hooks/catalog/useCatalogResources';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import type {ScreenProps} from '../../../navigation/routes';
import {LibraryItemDetails} from './LibraryItemDetails';

function PlainScreen({children}: PropsWithChildren): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen
      header={<ScreenHeader title="Library" onBack={navigation.goBack} />}>
      {children}
    </Screen>
  );
}

function MemberLibraryItem({itemId}: {itemId: string}): ReactElement {
  const navigation = useAppNavigation();
  // This screen opens from the library's list, so the items are already stored.
  const item = useLibraryItems().data?.find(({id}) => id === itemId);
  if (item) {
    return <LibraryItemDetails item={item} />;
  }
  return (
    <PlainScreen>
      <EmptyState
        icon="library"
        title="No longer here"
        message="This session has been taken out of the library."
        action={{label: 'Go back', onPress: navigation.goBack}}
      />
    </PlainScreen>
  );
}

export function LibraryItem({route}: ScreenProps<'LibraryItem'>): ReactElement {
  const {hasAccess} = useMembership();
  return hasAccess ? (
    <MemberLibraryItem itemId={route.params.itemId} />
  ) : (
    <PlainScreen>
      <MembershipLock feature="library" />
    </PlainScreen>
  );
}
