import {isDeepStrictEqual} from 'node:util';

import {PHRASES, WISH_WORDING} from '@sotto/content/guide';
import {MUSIC_TRACKS} from '@sotto/content/music';

import {addPhrase, type Pool} from '../phrasing';
import type {SessionChoices} from '../state';
import {hasIssue} from '../topic';
import type {Turn} from '../Turn';
import {createIntention} from './createIntention';
import {setPrompt} from './prompts';
import {proposeSession} from './proposals';

/** For a request that changes no setting of the open proposal. */
function selectRepeatedOfferPool({state, message}: Turn): Pool {
  const {wishId, topic} = message.request ?? {};
  if (wishId) {
    return WISH_WORDING[wishId];
  }
  if (topic && createIntention(state.topic) !== state.proposal?.intention) {
    return PHRASES.rewordedOffer;
  }
  if (message.kind === 'adjustment') {
    return PHRASES.adjustmentHelp;
  }
  if (message.kind === 'scriptWish') {
    return PHRASES.scriptWish;
  }
  // A request has a topic when it has words besides those that ask for a session.
  return topic ? PHRASES.sufficientOffer : PHRASES.repeatedOffer;
}

function selectOfferPool(turn: Turn, choices: SessionChoices): Pool {
  const {proposal, topic} = turn.state;
  if (proposal === null) {
    return choices.voiceId ? PHRASES.voicedOffer : PHRASES.requestedOffer;
  }
  if (!topic.isConcluded) {
    return PHRASES.requestedOffer;
  }
  if (Object.keys(choices).length === 0) {
    return selectRepeatedOfferPool(turn);
  }
  return isDeepStrictEqual(proposal, {...proposal, ...choices})
    ? PHRASES.unchangedOffer
    : PHRASES.adjustedOffer;
}

/** Confirms the choices that an offer's wording leaves out. */
function confirmChoices(turn: Turn, {musicId, style}: SessionChoices): void {
  const {proposal} = turn.state;
  if (style === 'sleep' && proposal?.style === style) {
    addPhrase(turn, PHRASES.sleepStyle);
  } else if (style === 'visualization' && proposal?.style === style) {
    addPhrase(turn, PHRASES.visualizationStyle);
  }
  if (musicId !== undefined) {
    const track = MUSIC_TRACKS.find(({id}) => id === musicId);
    addPhrase(turn, track ? PHRASES.musicChange : PHRASES.musicRemoval, {
      music: track?.name ?? '',
    });
  }
}

export function offerSession(turn: Turn, choices: SessionChoices = {}): void {
  const {state, message} = turn;
  const {discussedModality: modality} = state;
  const wishPool =
    message.request?.wishId && WISH_WORDING[message.request.wishId];
  const allChoices = {...(modality && {modality}), ...choices};
  Object.assign(state.sessionChoices, allChoices);
  if (message.request?.wishId === 'morning') {
    delete state.sessionChoices.style;
  }
  const hasTopic = hasIssue(state.topic) || state.proposal !== null;
  if (!hasTopic && state.prompt !== 'sessionTopic') {
    if (wishPool) {
      addPhrase(turn, wishPool);
    }
    addPhrase(
      turn,
      wishPool
        ? PHRASES.pendingSessionTopicQuestion
        : PHRASES.sessionTopicQuestion,
    );
    return setPrompt(turn, 'sessionTopic');
  }
  const pool = hasTopic
    ? selectOfferPool(turn, allChoices)
    : PHRASES.generalOffer;
  proposeSession(turn, pool);
  confirmChoices(turn, choices);
  if (wishPool && wishPool !== pool) {
    addPhrase(turn, wishPool);
  }
}
