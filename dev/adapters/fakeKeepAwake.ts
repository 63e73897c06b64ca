import type { KeepAwakeAdapter } from '../../src/models/keepAwake';

export interface FakeKeepAwake extends KeepAwakeAdapter {
  isActive(): boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  let isActive = false;
  return {
    isActive: () => isActive,
    async activate() {
      isActive = true;
    },
    async deactivate() {
      isActive = false;
    },
  };
}
