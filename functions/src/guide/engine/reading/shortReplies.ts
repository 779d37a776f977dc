import {REPLY_LEXICON} from '@sotto/content/guide';

import {compileOpenings} from './patterns';

type ShortReplyKind = keyof typeof REPLY_LEXICON.shortReplies;

/** In order of precedence. */
const KINDS = Object.keys(REPLY_LEXICON.shortReplies) as ShortReplyKind[];
const OPENINGS = KINDS.flatMap(kind =>
  REPLY_LEXICON.shortReplies[kind].map(pattern => ({
    kind,
    opening: compileOpenings([pattern]),
  })),
);
const FILLER = compileOpenings(REPLY_LEXICON.fillers);

/** Null unless all of `cleanedText` consists of short replies and fillers, as "okay, thanks then" does. */
export function findShortReply(cleanedText: string): ShortReplyKind | null {
  const foundKinds: ShortReplyKind[] = [];
  let remainder = cleanedText.replace(/[.,] /g, ' ');
  while (remainder !== '') {
    const [longest] = OPENINGS.map(({kind, opening}) => ({
      kind,
      length: opening.exec(remainder)?.[0].length ?? 0,
    })).sort((first, second) => second.length - first.length);
    if (longest.length > 0) {
      foundKinds.push(longest.kind);
      remainder = remainder.slice(longest.length);
    } else if (FILLER.test(remainder)) {
      remainder = remainder.replace(FILLER, '');
    } else {
      return null;
    }
  }
  return KINDS.find(kind => foundKinds.includes(kind)) ?? 'hesitation';
}
