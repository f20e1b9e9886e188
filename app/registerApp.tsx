import '../global.css';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { AppRoot } from '../components/AppRoot';
import { startRuntime } from '../services/runtime';
import type { Services } from '../services/services';
import { RuntimeProvider } from './RuntimeProvider';

/** Starts the app with an entry point's services. `overlay` is rendered above the screens. */
export function registerApp(services: Services, overlay?: ReactNode): void {
  const runtime = startRuntime(services);

  registerRootComponent(function App() {
    return (
      <RuntimeProvider runtime={runtime}>
        <AppRoot>{overlay}</AppRoot>
      </RuntimeProvider>
    );
  });
}
