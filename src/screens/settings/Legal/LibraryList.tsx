import {LIBRARIES} from '@sotto/content/legal';
import type {ReactElement} from 'react';

import {ListGroup, ListRow} from '../../../components/ui';

export function LibraryList(): ReactElement {
  return (
    <ListGroup title="Libraries">
      {LIBRARIES.map(({name, licence, copyright}) => (
        <ListRow
          key={name}
          title={name}
          subtitle={copyright ? `${licence} · ${copyright}` : licence}
        />
      ))}
    </ListGroup>
  );
}
