import type {ReactElement} from 'react';

import type {Resource} from '../../../../hooks/useSubscription';
import {ScrollArea} from '../../../layout';
import {EmptyState, Skeleton} from '../../../ui';
import {PendingState} from '../../app/PendingState';

/** Shown while a script is loading, missing or unavailable offline. */
export function ScriptPlaceholder({
  resource,
}: {
  resource: Resource<unknown>;
}): ReactElement {
  return (
    <ScrollArea>
      {resource.data === null ? (
        <EmptyState
          icon="scroll-text"
          title="Just listen"
          message="There’s no script for this session."
        />
      ) : (
        <PendingState
          resource={resource}
          offlineMessage="This script isn’t on your phone yet. Reconnect to read it.">
          <Skeleton shape="text" />
        </PendingState>
      )}
    </ScrollArea>
  );
}
