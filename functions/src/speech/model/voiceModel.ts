import {readFileSync} from 'node:fs';
import path from 'node:path';

import {VOICE_CALIBRATIONS, type VoiceCalibration} from '@sotto/content/voices';
import {splitIntoBatches} from '@sotto/domain/lists';
import type {StockVoiceId} from '@sotto/domain/voices';

import {calculateBandResponse} from '../signal/periodSynthesizer';
import {BAND_COUNT, CEPSTRUM_LENGTH} from '../signal/speechParameters';
import {findLeafIndexes, parseDecisionTrees} from './decisionTrees';

export const STATE_COUNT = 5;
/** A stream's distribution holds static, delta and delta-delta means, then their variances. */
const VALUES_PER_DIMENSION = 6;
/** A log-F0 distribution ends with the probability that its state is voiced. */
export const VOICED_WEIGHT_INDEX = VALUES_PER_DIMENSION;

/** Returns one Gaussian distribution from each of the model's trees. */
type FindDistributions = (labelFields: string[]) => Float32Array[];

export interface VoiceModel extends VoiceCalibration {
  /** Gives one distribution: the mean frame count of each state, then the variances. */
  findDurations: FindDistributions;
  findCepstra: FindDistributions;
  findLogF0: FindDistributions;
  findAperiodicity: FindDistributions;
  /** The frequency response of each aperiodicity band. */
  bandResponses: Float64Array[];
}

const DATA_MARKER = '[DATA]\n';
const loadedModels = new Map<string, VoiceModel>();

/** The text header of an HTS voice (format 1.0) has a `KEY:start-end` byte range for each section. */
function readSection(file: Buffer, key: string): Buffer {
  const dataOffset = file.indexOf(DATA_MARKER) + DATA_MARKER.length;
  const headerLines = file.toString('latin1', 0, dataOffset).split('\n');
  const headerLine = headerLines.find(line => line.startsWith(`${key}:`));
  if (headerLine === undefined) {
    throw new Error(`Voice file has no section with key=${key}`);
  }
  const [start, end] = headerLine.split(':')[1].split('-').map(Number);
  return file.subarray(dataOffset + start, dataOffset + end + 1);
}

/** `distributionSection` holds a uint32 leaf count for each tree, then all leaves as float32. */
function parseModel(
  treeSection: Buffer,
  distributionSection: Buffer,
  distributionLength: number,
): FindDistributions {
  const trees = parseDecisionTrees(treeSection.toString('latin1'));
  // Copied because typed arrays need 4-byte alignment.
  const {buffer} = new Uint8Array(distributionSection);
  const leafCounts = new Uint32Array(buffer, 0, trees.roots.length);
  let byteOffset = leafCounts.byteLength;
  const leavesByTree = Array.from(leafCounts, leafCount =>
    Array.from({length: leafCount}, () => {
      const leaf = new Float32Array(buffer, byteOffset, distributionLength);
      byteOffset += leaf.byteLength;
      return leaf;
    }),
  );
  return labelFields =>
    findLeafIndexes(trees, labelFields).map(
      (leafIndex, treeIndex) => leavesByTree[treeIndex][leafIndex],
    );
}

function readBandResponses(voiceDirectory: string): Float64Array[] {
  const text = readFileSync(path.join(voiceDirectory, 'bpf.txt'), 'utf8');
  const [, tapCount, ...taps] = text.trim().split(/\s+/).map(Number);
  return splitIntoBatches(taps, tapCount).map(calculateBandResponse);
}

function readVoiceModel(
  voiceDirectory: string,
  voiceId: StockVoiceId,
): VoiceModel {
  const file = readFileSync(path.join(voiceDirectory, `${voiceId}.htsvoice`));
  const parseStream = (
    name: string,
    distributionLength: number,
  ): FindDistributions =>
    parseModel(
      readSection(file, `STREAM_TREE[${name}]`),
      readSection(file, `STREAM_PDF[${name}]`),
      distributionLength,
    );

  return {
    ...VOICE_CALIBRATIONS[voiceId],
    findDurations: parseModel(
      readSection(file, 'DURATION_TREE'),
      readSection(file, 'DURATION_PDF'),
      2 * STATE_COUNT,
    ),
    findCepstra: parseStream('MCP', VALUES_PER_DIMENSION * CEPSTRUM_LENGTH),
    findLogF0: parseStream('LF0', VOICED_WEIGHT_INDEX + 1),
    findAperiodicity: parseStream('BAP', VALUES_PER_DIMENSION * BAND_COUNT),
    bandResponses: readBandResponses(voiceDirectory),
  };
}

/** Each voice is parsed once in a thread. */
export function loadVoiceModel(
  voiceDirectory: string,
  voiceId: StockVoiceId,
): VoiceModel {
  const cacheKey = path.join(voiceDirectory, voiceId);
  const model =
    loadedModels.get(cacheKey) ?? readVoiceModel(voiceDirectory, voiceId);
  loadedModels.set(cacheKey, model);
  return model;
}
