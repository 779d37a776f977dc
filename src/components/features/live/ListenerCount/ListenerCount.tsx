import {getListenerCountPath, listenerCountSchema} from '@sotto/domain/live';
import type {ReactElement} from 'react';

import {useDocument} from '../../../../hooks/useDocument';
import {useIsOnline} from '../../../../hooks/useIsOnline';
import {sizes} from '../../../../theme';
import {Row} from '../../../layout';
import {AppText, Icon} from '../../../ui';

interface ListenerCountProps {
  roomId: string;
}

/** Draws nothing while the room is empty or its count is unknown. */
export function ListenerCount({
  roomId,
}: ListenerCountProps): ReactElement | null {
  const {data} = useDocument(getListenerCountPath(roomId), listenerCountSchema);
  const isOnline = useIsOnline();
  if (!data || !isOnline) {
    return null;
  }
  return (
    <Row gap="xs">
      <Icon name="users" size={sizes.iconSmall} color="accent" />
      <AppText variant="labelSmall" color="accent">
        {`${data.listenerCount.toLocaleString('en-US')} here now`}
      </AppText>
    </Row>
  );
}
