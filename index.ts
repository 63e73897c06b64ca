import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './app/App';
import { createServices } from './app/createServices';
import { PremiumBanner } from './src/components/premium/PremiumBanner';
import { createNativeAdapters } from './src/native/adapters';

const adapters = { ...createNativeAdapters(), AdSlot: PremiumBanner };
const services = createServices(adapters);

registerRootComponent(() => createElement(App, { adapters, services }));
