// The entry of the worker threads. Each exported function is a task that the pool runs by name.
// Dictionaries and the recognizer load on demand, so threads that only synthesize stay small.
import type {StockVoiceId} from '@sotto/domain/voices';

import {encodeClips} from './encoding/aacClips';
import type {AlignedSegment} from './enrollment/alignSpeech';
import type {RecordingAnalysis} from './enrollment/analyzeRecording';
import type {FittedProfile} from './enrollment/fitProfile';
import {measureDurationSec} from './model/generateParameters';
import {createSegments} from './model/segments';
import type {RenderedLine} from './render/assembleSession';
import {synthesizeLine, type LineDelivery} from './render/synthesizeLine';
import {loadVoice} from './render/voice';
import {masterSpeech} from './signal/masterSpeech';
import {REVERB_TAIL_SEC} from './signal/reverb';
import {SAMPLE_RATE_HZ} from './signal/speechParameters';
import type {VoiceSelection} from './SpeechSynthesizer';
import type {PhoneReplacements, Sentence} from './text/sentence';

/** The build puts the voice files beside the bundled worker. */
const VOICE_DIRECTORY = __dirname;

export async function preloadVoice(voice: VoiceSelection): Promise<void> {
  loadVoice(VOICE_DIRECTORY, voice);
}

export async function pronounceTexts(texts: string[]): Promise<Sentence[][]> {
  const {pronounceLines} = await import('./text/pronounceLines');
  return pronounceLines(texts);
}

export async function resolveTextHeteronyms(
  texts: string[],
): Promise<PhoneReplacements> {
  const {resolveHeteronyms} = await import('./text/heteronyms');
  return resolveHeteronyms(texts);
}

/** At tempo 1. */
export async function measureLineDurationsSec(task: {
  voice: VoiceSelection;
  lines: Sentence[][];
}): Promise<number[]> {
  const {model} = loadVoice(VOICE_DIRECTORY, task.voice);
  return task.lines.map(sentences =>
    measureDurationSec(model, createSegments(sentences)),
  );
}

export async function renderLines(task: {
  voice: VoiceSelection;
  deliveries: LineDelivery[];
}): Promise<RenderedLine[]> {
  const voice = loadVoice(VOICE_DIRECTORY, task.voice);
  const waveforms = task.deliveries.map(delivery =>
    masterSpeech(synthesizeLine(voice, delivery)),
  );
  const clips = await encodeClips(waveforms);
  return clips.map((clip, index) => ({
    clip,
    speechDurationSec:
      waveforms[index].length / SAMPLE_RATE_HZ - REVERB_TAIL_SEC,
  }));
}

export async function analyzeEnrollmentRecording(task: {
  recording: Uint8Array;
  promptIndex: number;
}): Promise<RecordingAnalysis> {
  const {analyzeRecording} = await import('./enrollment/analyzeRecording');
  return analyzeRecording(task.recording, task.promptIndex);
}

export async function fitCloneProfile(task: {
  baseVoiceId: StockVoiceId;
  segments: AlignedSegment[];
}): Promise<FittedProfile> {
  const {fitProfile} = await import('./enrollment/fitProfile');
  return fitProfile(VOICE_DIRECTORY, task.baseVoiceId, task.segments);
}
