import type {ReactElement} from 'react';

import {ListGroup, ListRow} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ROUTES} from '../../../navigation/routes';

export function HelpSection(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListGroup title="Help and legal">
      <ListRow
        icon="life-buoy"
        title="Crisis help"
        onPress={() => navigation.navigate(ROUTES.CRISIS_HELP)}
      />
      <ListRow
        icon="file-text"
        title="Terms"
        onPress={() => navigation.navigate(ROUTES.LEGAL, {page: 'terms'})}
      />
      <ListRow
        icon="shield-check"
        title="Privacy"
        onPress={() => navigation.navigate(ROUTES.LEGAL, {page: 'privacy'})}
      />
      <ListRow
        icon="scroll-text"
        title="Licenses"
        onPress={() => navigation.navigate(ROUTES.LEGAL, {page: 'licences'})}
      />
    </ListGroup>
  );
}
