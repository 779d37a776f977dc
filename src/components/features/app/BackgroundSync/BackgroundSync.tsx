import type {ReactElement} from 'react';

import {TimezoneSync} from '../../account/TimezoneSync';
import {CapsuleSync} from '../../capsules/CapsuleSync';
import {CatalogSync} from '../../catalog/CatalogSync';
import {BillingSync} from '../../membership/BillingSync';
import {PracticeSync} from '../../practice/PracticeSync';
import {NotificationSync} from '../../reminders/NotificationSync';
import {SessionSync} from '../../sessions/SessionSync';
import {WidgetSync} from '../../widget/WidgetSync';

/** Work that continues on every screen. Each part is a component, so its updates render nothing else. */
export function BackgroundSync(): ReactElement {
  return (
    <>
      <TimezoneSync />
      <BillingSync />
      <SessionSync />
      <PracticeSync />
      <CapsuleSync />
      <CatalogSync />
      <NotificationSync />
      <WidgetSync />
    </>
  );
}
