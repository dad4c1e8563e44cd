export interface HapticsAdapter {
  playSuccess(): void;
  playError(): void;
  /** A vibration that is long enough to notice on a counter. */
  playAlert(): void;
}
