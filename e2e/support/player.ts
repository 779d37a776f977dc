import {expect, type Page} from '@playwright/test';

export function findSessionRow(page: Page, title: string) {
  return page.getByRole('button', {name: new RegExp(`^${title}`)});
}

/** Waits until the audio element of `layer` plays, and has passed `positionSec`. */
export async function expectAudioPlaying(
  page: Page,
  layer: 'voice' | 'sound',
  positionSec = 0.5,
) {
  const element = page.locator(`audio[data-layer="${layer}"]`).first();
  await expect
    .poll(() =>
      element.evaluate(audio =>
        'paused' in audio && 'currentTime' in audio && !audio.paused
          ? audio.currentTime
          : 0,
      ),
    )
    .toBeGreaterThan(positionSec);
}

/** `fraction` runs from 0 at the left end to 1 at the right end. */
export async function pressScrubBar(page: Page, fraction: number) {
  const scrubBar = page.getByRole('slider', {name: 'Position'});
  const {width = 0, height = 0} = (await scrubBar.boundingBox()) ?? {};
  await scrubBar.click({position: {x: (width - 2) * fraction, y: height / 2}});
}

/** Moves the audio element itself, which the app takes for time passing and not for a seek. */
export function playToEnd(page: Page) {
  return page.locator('audio[data-layer="voice"]').evaluate(audio => {
    if ('duration' in audio) {
      Object.assign(audio, {currentTime: audio.duration});
    }
  });
}

export function countPlayingLayers(page: Page) {
  return page
    .locator('audio')
    .evaluateAll(
      elements =>
        elements.filter(audio => 'paused' in audio && !audio.paused).length,
    );
}
