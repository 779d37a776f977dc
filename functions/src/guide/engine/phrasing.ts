import {calculateHash} from '../../platform/calculateHash';
import {capitalizeText} from '../../text/words';
import type {ReplyDraft} from './Turn';

/** Interchangeable variants of one piece of wording. */
export type Pool = readonly string[];

type TemplateValues = Record<string, string | number>;

export function hashText(text: string): string {
  return calculateHash(text).slice(0, 8);
}

function getPoolKey(pool: Pool): string {
  return hashText(pool.join());
}

export function fillTemplate(template: string, values: TemplateValues): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) =>
    String(values[name]),
  );
}

/** Rotates through `pool`, so that an account sees every variant before it sees one again. */
export function selectVariant(
  {seed, state, memory}: ReplyDraft,
  pool: Pool,
): string {
  const poolKey = getPoolKey(pool);
  const useCount = memory.poolUseCounts[poolKey] ?? 0;
  const startIndex = parseInt(hashText(seed + poolKey), 16);
  memory.poolUseCounts[poolKey] = useCount + 1;
  state.usedPoolKeys = [...new Set([...state.usedPoolKeys, poolKey])];
  return pool[(startIndex + useCount) % pool.length];
}

export function isPoolUnused({state}: ReplyDraft, pool: Pool): boolean {
  return !state.usedPoolKeys.includes(getPoolKey(pool));
}

/** Returns `specificPool` until the account has seen all of it, and both pools afterwards. */
export function preferPool(
  {memory}: ReplyDraft,
  specificPool: Pool,
  generalPool: Pool,
): Pool {
  const useCount = memory.poolUseCounts[getPoolKey(specificPool)] ?? 0;
  return useCount < specificPool.length
    ? specificPool
    : [...specificPool, ...generalPool];
}

export function addText({paragraphs}: ReplyDraft, text: string): void {
  paragraphs[paragraphs.length - 1].push(text);
}

export function addPhrase(
  draft: ReplyDraft,
  pool: Pool,
  values: TemplateValues = {},
): void {
  addText(
    draft,
    capitalizeText(fillTemplate(selectVariant(draft, pool), values)),
  );
}

export function startParagraph({paragraphs}: ReplyDraft): void {
  paragraphs.push([]);
}

export function joinParagraphs({paragraphs}: ReplyDraft): string {
  return paragraphs
    .filter(sentences => sentences.length > 0)
    .map(sentences => sentences.join(' '))
    .join('\n\n');
}
