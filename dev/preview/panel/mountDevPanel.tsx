import {createRoot} from 'react-dom/client';

import type {DeviceServices} from '../../../src/device/DeviceServices';
import {DevPanel} from './DevPanel';

/** Renders the panel in a React root of its own while its drawer is open. */
export function mountDevPanel(services: DeviceServices): void {
  // On a wide screen this code runs inside the phone frame, and the drawer sits beside it.
  const pageDocument = window.parent.document;
  const drawer = pageDocument.getElementById(
    'dev-drawer',
  ) as HTMLDetailsElement;
  const root = createRoot(
    pageDocument.getElementById('dev-panel') as HTMLElement,
  );

  function renderPanel(): void {
    root.render(drawer.open && <DevPanel services={services} />);
  }
  renderPanel();
  drawer.addEventListener('toggle', renderPanel);
}
