import {act, renderAsync} from '@testing-library/react-native';

import {App} from '../../../src/App';
import {createTestServices} from './createTestServices';

/** Renders the whole app. Rendering again with the same `services` is a restart. */
export async function renderSignedOut(services = createTestServices()) {
  await renderAsync(<App services={services} />);
  await act(() => services.firebase.auth.authStateReady());
  return services;
}
