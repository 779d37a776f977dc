import type {Clause} from './tokens';

const MAX_PHRASE_WORD_COUNT = 6;

/** Lexicon entries of one or more words, matched against the tokens of a clause. */
export class PhraseSet {
  private readonly phrases: Set<string>;

  constructor(...phraseLists: (readonly string[])[]) {
    this.phrases = new Set(phraseLists.flat());
  }

  has(tokens: Clause): boolean {
    return this.phrases.has(tokens.map(({word}) => word).join(' '));
  }

  /** The index after the longest entry that begins at `start`, or null. */
  findEnd(clause: Clause, start: number): number | null {
    const lastEnd = Math.min(clause.length, start + MAX_PHRASE_WORD_COUNT);
    for (let end = lastEnd; end > start; end--) {
      if (this.has(clause.slice(start, end))) {
        return end;
      }
    }
    return null;
  }

  /** The first index of the longest entry that stops before `end`, or null. */
  findStart(clause: Clause, end: number): number | null {
    const firstStart = Math.max(0, end - MAX_PHRASE_WORD_COUNT);
    for (let start = firstStart; start < end; start++) {
      if (this.has(clause.slice(start, end))) {
        return start;
      }
    }
    return null;
  }

  /** The index after any number of consecutive entries from `start`. */
  skipEntries(clause: Clause, start: number): number {
    const end = this.findEnd(clause, start);
    return end === null ? start : this.skipEntries(clause, end);
  }

  occursIn(clause: Clause): boolean {
    return clause.some((_, index) => this.findEnd(clause, index) !== null);
  }

  coversIndex(clause: Clause, index: number): boolean {
    return clause.some(
      (_, start) =>
        start <= index && index < (this.findEnd(clause, start) ?? start),
    );
  }
}
