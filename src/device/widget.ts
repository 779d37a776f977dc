export interface Widget {
  /** Stores `texts` where the home-screen widget reads them, and requests its update. */
  setAffirmations(texts: string[]): Promise<void>;
}
