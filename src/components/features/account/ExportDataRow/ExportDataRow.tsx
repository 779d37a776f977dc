import type {ReactElement} from 'react';

import {useProfile} from '../../../../hooks/account/useProfile';
import {useAccountScope} from '../../../../hooks/useAccountScope';
import {useAction} from '../../../../hooks/useAction';
import {useIsOnline} from '../../../../hooks/useIsOnline';
import {useToast} from '../../../../hooks/useToast';
import {exportAccountData} from '../../../../services/account/exportAccountData';
import {getErrorMessage} from '../../../../services/errors/getErrorMessage';
import {ListRow} from '../../../ui';

export function ExportDataRow(): ReactElement {
  const scope = useAccountScope();
  const profile = useProfile();
  const isOnline = useIsOnline();
  const {showErrorToast} = useToast();
  const exportData = useAction(() =>
    exportAccountData(scope, profile).catch(error =>
      showErrorToast(getErrorMessage(error)),
    ),
  );
  return (
    <ListRow
      icon="download"
      title={exportData.isPending ? 'Preparing your file…' : 'Export my data'}
      subtitle={
        isOnline ? 'All you wrote, except sealed letters' : 'Needs a connection'
      }
      hasChevron={false}
      isDisabled={!isOnline || exportData.isPending}
      onPress={exportData.run}
    />
  );
}
