import type {ReactElement} from 'react';

import {useDataExport} from '../../../../hooks/account/useDataExport';
import {useProfile} from '../../../../hooks/account/useProfile';
import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {useIsOnline} from '../../../../hooks/useIsOnline';
import {useAnnouncement, ListRow} from '../../../ui';

export function ExportDataRow(): ReactElement {
  const navigation = useAppNavigation();
  const profile = useProfile();
  const isOnline = useIsOnline();
  const {status, startExport, shareReadyFile} = useDataExport();
  useAnnouncement(status === 'preparing' ? 'Preparing your file' : null);
  const propsByStatus = {
    idle: {
      title: 'Export my data',
      subtitle: isOnline
        ? 'All you wrote, except sealed letters'
        : 'Needs a connection',
      isDisabled: !isOnline,
      onPress: () => startExport(profile, navigation.isFocused),
    },
    preparing: {
      title: 'Preparing your file…',
      subtitle: 'Carry on. We’ll say when it’s ready',
    },
    ready: {
      title: 'Your export is ready',
      subtitle: 'Tap to save or share it',
      onPress: shareReadyFile,
    },
  };
  return (
    <ListRow icon="download" hasChevron={false} {...propsByStatus[status]} />
  );
}
