import type {MusicTrack} from '@sotto/domain/music';

import {connectVoiceEvents} from '../../../src/services/playback/connectVoiceEvents';
import {createAudioServices} from '../../../src/services/playback/createAudioServices';
import type {PlayableItem} from '../../../src/services/playback/PlayableItem';
import {createTestServices, type TestServices} from './createTestServices';
import {flushPromises} from './interactions';

export const ITEM_DURATION_SEC = 600;
export const MUSIC_DURATION_SEC = 150;

export function createTestItem(
  services: TestServices,
  fields: Partial<PlayableItem> = {},
): PlayableItem {
  return {
    kind: 'session',
    id: 'session-1',
    title: 'A steady voice',
    subtitle: 'Wren',
    modality: 'meditation',
    audioPath: services.files.serveAudio(`voice of ${fields.id}`),
    durationSec: ITEM_DURATION_SEC,
    musicId: 'rain',
    scriptPath: null,
    ...fields,
  };
}

function createTestMusic(services: TestServices): MusicTrack {
  return {
    id: 'rain',
    name: 'Rain',
    description: 'Rain on leaves.',
    audioPath: services.files.serveAudio('music'),
    durationSec: MUSIC_DURATION_SEC,
    order: 0,
  };
}

/** The audio services of one app launch. Pass the same `services` again to imitate a restart. */
export function createTestAudio(services = createTestServices()) {
  const audioServices = createAudioServices(services);
  const {controller} = audioServices;
  controller.mixer.setMusicTracks([createTestMusic(services)]);
  connectVoiceEvents(services, controller);

  return {
    ...services,
    ...audioServices,
    async playItem(fields?: Partial<PlayableItem>) {
      await controller.playItem(createTestItem(services, fields));
      await flushPromises();
    },
    async emitProgress(positionSec: number) {
      services.voicePlayer.events.emit('progress', positionSec);
      await flushPromises();
    },
    advanceClock(durationMs: number) {
      services.settings.nowMs.setValue(services.clock.getNow() + durationMs);
    },
  };
}

export async function startTestPlayback(fields?: Partial<PlayableItem>) {
  const audio = createTestAudio();
  await audio.playItem(fields);
  return audio;
}
