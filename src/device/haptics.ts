export type HapticKind = 'tap' | 'success';

export interface Haptics {
  playFeedback(kind: HapticKind): void;
}
