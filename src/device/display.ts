export interface Display {
  /** While true, the screen does not dim or lock by itself. */
  setKeepAwake(shouldKeepAwake: boolean): void;
}
