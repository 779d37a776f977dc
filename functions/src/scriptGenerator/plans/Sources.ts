import type {Passage} from '@sotto/content/stages';
import type {ScriptText} from '@sotto/content/themes';
import {shuffleItems} from '@sotto/domain/random';
import type {Random} from '@sotto/domain/random';
import type {ScriptLine} from '@sotto/domain/scripts';

import type {Intention} from '../readIntention';
import {drawGroupCode, listPreferredPassages} from './passageGroups';
import type {Block} from './plan';
import {scoreRelevance} from './scoreRelevance';

/** Lets passages heard at about the same time change places, so that no order recurs. */
const RECENCY_JITTER = 0.3;
/** In a blend, the main theme supplies this many items for each one of the second theme. */
const MAIN_THEME_RATIO = 3;

/** Orders the authored text for one script, from most to least preferred. */
export class Sources {
  private readonly intentionText: string;
  private readonly recencies: Map<string, number>;
  private readonly groupCode: number;

  constructor(
    {cleanedText, usedThemes}: Intention,
    private readonly scriptTexts: readonly ScriptText[],
    heardPassageIds: readonly string[],
    readonly random: Random,
  ) {
    this.groupCode = drawGroupCode(usedThemes[0], random);
    this.intentionText = cleanedText;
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
          (this.recencies.get(passage.id) ?? -getRelevance(passage)) +
          this.random() * RECENCY_JITTER,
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

  orderThemePassages(getPassages: (theme: ScriptText) => Passage[]): Block[] {
    return this.blendThemes(theme =>
      this.orderPassages(getPassages(theme), ({id, lines}) =>
        scoreRelevance(theme.id, [id, ...lines].join(' '), this.intentionText),
      ),
    );
  }

  orderThemeLines(getLines: (theme: ScriptText) => string[]): ScriptLine[] {
    return this.blendThemes(theme =>
      this.orderLines(
        getLines(theme).filter(
          line => scoreRelevance(theme.id, line, this.intentionText) >= 0,
        ),
      ),
    );
  }

  private blendThemes<Item>(getItems: (theme: ScriptText) => Item[]): Item[] {
    const [mainItems, secondItems = []] = this.scriptTexts.map(getItems);
    const blendedItems = mainItems.flatMap((item, index) =>
      index % MAIN_THEME_RATIO === 1
        ? [item, ...secondItems.splice(0, 1)]
        : [item],
    );
    return [...blendedItems, ...secondItems];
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
