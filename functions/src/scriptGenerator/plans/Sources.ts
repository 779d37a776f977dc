import type {Passage} from '@sotto/content/stages';
import {THEMES} from '@sotto/content/themes';
import type {Theme} from '@sotto/content/themes';
import {shuffleItems} from '@sotto/domain/random';
import type {Random} from '@sotto/domain/random';
import type {ScriptLine} from '@sotto/domain/scripts';
import type {ThemeId} from '@sotto/domain/themes';

import {listContentStems} from '../../text/contentStems';
import {memoize} from '../../text/memoize';
import {normalizeText} from '../../text/normalizeText';
import type {Intention} from '../readIntention';
import {drawGroupCode, listPreferredPassages} from './passageGroups';
import type {Block} from './plan';

/** Lets passages heard at about the same time change places, so that no order recurs. */
const RECENCY_JITTER = 0.3;
/** In a blend, the main theme supplies this many items for each one of the second theme. */
const MAIN_THEME_RATIO = 3;

/** Each word shared with the intention moves a theme passage forward, up to a limit. */
const RELEVANCE = {rankPerStem: 0.08, maxStemCount: 2};

/** More than the themes have passages. */
const MAX_CACHED_PASSAGE_COUNT = 2000;

const listPassageStems = memoize(
  text => new Set(listContentStems(text.toLowerCase())),
  MAX_CACHED_PASSAGE_COUNT,
);

/** Orders the authored text for one script, from most to least preferred. */
export class Sources {
  private readonly themeIds: ThemeId[];
  private readonly intentionStems: Set<string>;
  private readonly recencies: Map<string, number>;
  private readonly groupCode: number;

  constructor(
    {texts, usedThemes}: Intention,
    heardPassageIds: readonly string[],
    readonly random: Random,
  ) {
    this.themeIds = usedThemes;
    this.groupCode = drawGroupCode(usedThemes[0], random);
    this.intentionStems = new Set(
      listContentStems(normalizeText(texts.join(' '))),
    );
    this.recencies = new Map(
      heardPassageIds.map((id, index) => [
        id,
        1 + index / heardPassageIds.length,
      ]),
    );
  }

  /** Unheard passages in random order, then those heard longest ago. */
  orderPassages(
    passages: readonly Passage[],
    getRelevance: (passage: Passage) => number = () => 0,
  ): Block[] {
    return passages
      .map(passage => ({
        passage,
        rank:
          (this.recencies.get(passage.id) ?? 0) +
          this.random() * RECENCY_JITTER -
          getRelevance(passage),
      }))
      .sort((first, second) => first.rank - second.rank)
      .map(({passage}) => createBlock(passage));
  }

  /** Orders a stage that all themes use, so that two themes seldom get the same passage. */
  orderStage<Name extends string>(
    stages: Record<Name, Passage[]>,
    name: Name,
  ): Block[] {
    const preferredIds = listPreferredPassages(
      stages[name],
      Object.keys(stages).indexOf(name),
      this.groupCode,
    )
      .map(({id}) => id)
      .filter(id => !this.recencies.has(id));
    return this.orderPassages(stages[name])
      .map(block => ({
        ...block,
        isCommon: true,
        isPreferred: preferredIds.some(id => id === block.passageId),
      }))
      .sort(
        (first, second) =>
          Number(second.isPreferred) - Number(first.isPreferred),
      );
  }

  orderLines(lines: readonly string[]): ScriptLine[] {
    return shuffleItems(lines, this.random).map(line => ({line}));
  }

  orderThemePassages(getPassages: (theme: Theme) => Passage[]): Block[] {
    return this.blendThemes(theme =>
      this.orderPassages(getPassages(theme), passage =>
        this.getRelevance(passage),
      ),
    );
  }

  orderThemeLines(getLines: (theme: Theme) => string[]): ScriptLine[] {
    return this.blendThemes(theme => this.orderLines(getLines(theme)));
  }

  private getRelevance({lines}: Passage): number {
    const stems = listPassageStems(lines.join(' '));
    const sharedCount = [...this.intentionStems].filter(stem =>
      stems.has(stem),
    ).length;
    return (
      Math.min(sharedCount, RELEVANCE.maxStemCount) * RELEVANCE.rankPerStem
    );
  }

  private blendThemes<Item>(getItems: (theme: Theme) => Item[]): Item[] {
    const [mainItems, secondItems = []] = this.themeIds.map(themeId =>
      getItems(THEMES[themeId]),
    );
    return mainItems.flatMap((item, index) =>
      index % MAIN_THEME_RATIO === 0
        ? [item, ...secondItems.splice(0, 1)]
        : [item],
    );
  }
}

function createBlock({id, lines, silenceSec}: Passage): Block {
  return {
    passageId: id,
    lines: lines.map((line, index) =>
      silenceSec !== undefined && index === lines.length - 1
        ? {line, silenceSec}
        : {line},
    ),
  };
}
