import type {ReactElement} from 'react';

import {ListGroup, ListRow} from '../../../components/ui';
import {useMembership} from '../../../hooks/account/useMembership';
import {formatCount} from '../../../services/format/formatCount';

export function DeletedDataList(): ReactElement {
  const {balance} = useMembership();
  return (
    <ListGroup title="What you’ll lose">
      <ListRow
        icon="hourglass"
        title="Sealed time capsules"
        subtitle="They’ll never be delivered, and can’t be exported"
        isDestructive
      />
      <ListRow
        icon="audio-lines"
        title="Sessions and voice clone"
        subtitle="Every script and recording"
      />
      <ListRow
        icon="notebook-pen"
        title="Your practice"
        subtitle="Reflections, affirmations, guide conversations, program and streak"
      />
      {balance > 0 && (
        <ListRow
          icon="sparkles"
          title={formatCount(balance, 'unused credit')}
        />
      )}
    </ListGroup>
  );
}
