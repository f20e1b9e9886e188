import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppRoot } from '../../components/AppRoot';
import { advanceTime, startApp, type AppOptions } from './startApp';

export { InMemoryApi } from './api/InMemoryApi';
export { device } from './device';
export { advanceTime } from './startApp';

/** Renders the whole app, or only `ui`, on the in-memory API. It is signed in by default. */
export async function renderApp({
  ui = <AppRoot />,
  ...options
}: AppOptions & { ui?: ReactElement } = {}) {
  const app = await startApp(options);
  const view = render(ui, { wrapper: app.wrapper });
  await advanceTime(0);
  return { ...app, unmount: view.unmount };
}
