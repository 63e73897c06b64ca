import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import { App } from '../app/App';
import { createServices } from '../app/createServices';
import { ThemeProvider } from '../src/components/layout/ThemeProvider';
import { automation } from './automation';
import { DevControls } from './controls/DevControls';
import { createFakes } from './createFakes';
import { loadDevAdapters } from './loadDevAdapters';

const apiUrl = automation?.apiUrl ?? process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set: start the app with "npm run dev"');

const fakes = createFakes({ apiUrl });
automation?.configureFakes(fakes);

const appProps = loadDevAdapters(fakes).then((adapters) => ({
  adapters,
  services: createServices(adapters),
}));

function DevApp() {
  return (
    <>
      <App {...use(appProps)} />
      <ThemeProvider>
        <fakes.billing.Overlay />
        <fakes.googleSignIn.Overlay />
        {!automation && <DevControls fakes={fakes} />}
      </ThemeProvider>
    </>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
