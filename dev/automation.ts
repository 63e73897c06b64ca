import type { Fakes } from './createFakes';

/** What a browser test defines before the page loads, to take the place of the dev controls. */
export interface Automation {
  apiUrl: string;
  /** Runs before the app starts. */
  configureFakes(fakes: Fakes): void;
}

declare global {
  var automation: Automation | undefined;
}

export const automation = globalThis.automation;
