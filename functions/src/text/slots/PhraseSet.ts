import {getWord} from './tokens';
import type {Clause} from './tokens';

/** Lexicon entries of one or more words, matched against the tokens of a clause. */
export class PhraseSet {
  /** The words of each entry, by its first word, longest entry first. */
  private readonly entries = new Map<string, string[][]>();

  constructor(...phraseLists: (readonly string[])[]) {
    const wordLists = phraseLists
      .flat()
      .map(phrase => phrase.split(' '))
      .sort((first, second) => second.length - first.length);
    for (const words of wordLists) {
      this.entries.set(words[0], [...this.listEntries(words[0]), words]);
    }
  }

  has(tokens: Clause): boolean {
    return this.findEnd(tokens, 0) === tokens.length;
  }

  /** The index after the longest entry that begins at `start`, or null. */
  findEnd(clause: Clause, start: number): number | null {
    const entry = this.listEntries(getWord(clause, start)).find(words =>
      words.every((word, offset) => word === getWord(clause, start + offset)),
    );
    return entry === undefined ? null : start + entry.length;
  }

  /** The first index of the longest entry that stops before `end`, or null. */
  findStart(clause: Clause, end: number): number | null {
    const tokens = clause.slice(0, Math.max(0, end));
    const start = tokens.findIndex(
      (_, index) => this.findEnd(tokens, index) === end,
    );
    return start === -1 ? null : start;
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

  private listEntries(firstWord: string): string[][] {
    return this.entries.get(firstWord) ?? [];
  }
}
