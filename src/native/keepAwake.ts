import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeAdapter } from '../models/keepAwake';

const KEEP_AWAKE_TAG = 'ahi-viene';

export const nativeKeepAwake: KeepAwakeAdapter = {
  activate: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG),
  deactivate: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
};
