export interface KeepAwakeAdapter {
  /** Prevents the screen from sleeping until `deactivate` is called. */
  activate(): Promise<void>;
  deactivate(): Promise<void>;
}
