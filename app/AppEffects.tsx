import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCatalogueSync } from '../src/hooks/useCatalogue';
import { useConnectivityMonitor } from '../src/hooks/useConnectivityMonitor';
import { useFavouritesSync } from '../src/hooks/useFavouritesSync';
import { useIsAppActive } from '../src/hooks/useIsAppActive';
import { useKeepAwake } from '../src/hooks/useKeepAwake';
import { useLanguageSync } from '../src/hooks/useLanguageSync';
import { usePurchaseSync } from '../src/hooks/usePurchases';
import { usePushMessages, usePushRegistration } from '../src/hooks/usePush';
import { useLocationWatcher } from '../src/hooks/useRiderLocation';
import { useExpiredSessionRedirect } from '../src/hooks/useSignIn';
import { useUserSync } from '../src/hooks/useUser';

/** Runs the work that belongs to no screen. It renders nothing, so its updates cost nothing. */
export function AppEffects() {
  const isAppActive = useIsAppActive();
  useEffect(() => focusManager.setFocused(isAppActive), [isAppActive]);

  useLanguageSync();
  useConnectivityMonitor();
  useCatalogueSync();
  useLocationWatcher();
  useKeepAwake();
  useUserSync();
  useFavouritesSync();
  usePurchaseSync();
  usePushRegistration();
  usePushMessages();
  useExpiredSessionRedirect();
  return null;
}
