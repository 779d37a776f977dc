import type {ScriptTiming} from '@sotto/domain/scripts';

import {
  CLIP_DELAY_SEC,
  createSilentClip,
  joinClips,
  PACKET_DURATION_SEC,
  type Clip,
} from '../encoding/aacClips';
import type {RenderRequest} from '../SpeechSynthesizer';
import {planCycleDurationSec, planStartTimesSec} from './timeline';

export interface RenderedLine {
  clip: Clip;
  /** Without the clip's padding and reverberation, which lie within the shortest pause. */
  speechDurationSec: number;
}

function countPackets(durationSec: number): number {
  return Math.floor(durationSec / PACKET_DURATION_SEC);
}

function padClip(clip: Clip, packetCount: number): Clip {
  return joinClips([clip, createSilentClip(packetCount - clip.packetCount)]);
}

/** Lays the lines out over `durationSec`. A subliminal is laid out over one cycle, which repeats. */
export function assembleSession(
  {script, format, durationSec}: RenderRequest,
  lines: RenderedLine[],
): {clip: Clip; timing: ScriptTiming} {
  const speechDurationsSec = lines.map(line => line.speechDurationSec);
  const isCyclic = format.modality === 'subliminal';
  const cycleSec = isCyclic
    ? planCycleDurationSec(script, speechDurationsSec, durationSec)
    : durationSec;
  const startPackets = planStartTimesSec(
    script,
    speechDurationsSec,
    cycleSec,
  ).map(startSec => countPackets(startSec - CLIP_DELAY_SEC));
  const endPackets = [...startPackets.slice(1), countPackets(cycleSec)];
  const cycle = joinClips([
    createSilentClip(startPackets[0]),
    ...lines.map(({clip}, index) =>
      padClip(clip, endPackets[index] - startPackets[index]),
    ),
  ]);
  const cycleCount = Math.floor(countPackets(durationSec) / cycle.packetCount);

  return {
    clip: padClip(
      joinClips(Array(cycleCount).fill(cycle)),
      countPackets(durationSec),
    ),
    timing: {
      lines: startPackets.map((startPacket, index) => {
        const startSec = startPacket * PACKET_DURATION_SEC + CLIP_DELAY_SEC;
        return {
          startSec: Number(startSec.toFixed(3)),
          endSec: Number((startSec + speechDurationsSec[index]).toFixed(3)),
        };
      }),
      cycleDurationSec: isCyclic
        ? cycle.packetCount * PACKET_DURATION_SEC
        : null,
    },
  };
}
