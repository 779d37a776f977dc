import type {ReactElement} from 'react';

import {Screen, TabHeader} from '../../../components/layout';
import {ReflectionList} from './ReflectionList';

export function Journal(): ReactElement {
  return (
    <Screen
      isTab
      isScrollable={false}
      hasGutter={false}
      header={<TabHeader title="Journal" />}>
      <ReflectionList />
    </Screen>
  );
}
