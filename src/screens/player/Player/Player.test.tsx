import type {Modality} from '@sotto/domain/scripts';
import type {SessionScript} from '@sotto/domain/sessions';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createTestItem} from '../../../../dev/testing/app/createTestAudio';
import {createTestServices} from '../../../../dev/testing/app/createTestServices';
import {
  pressButton,
  pressControl,
} from '../../../../dev/testing/app/interactions';
import {renderInAccount} from '../../../../dev/testing/app/renderInAccount';
import {MiniPlayer} from '../../../components/features/player/MiniPlayer';
import {Button} from '../../../components/ui';
import {useAudioServices} from '../../../hooks/playback/useAudioServices';
import {cacheScript} from '../../../services/downloads/loadScript';
import type {PlayableItem} from '../../../services/playback/PlayableItem';
import {Player} from './Player';

const SCRIPT: SessionScript = {
  script: [
    {line: 'Take a breath.'},
    {line: 'Chin. This worry.', tapPoint: 'chin'},
    {line: 'Eyebrow. I can let it go.', tapPoint: 'eyebrow'},
  ],
  timing: {
    lines: [0, 20, 40].map(startSec => ({startSec, endSec: startSec + 3})),
    cycleDurationSec: null,
  },
};

function LoadButton({item}: {item: PlayableItem}) {
  const {controller} = useAudioServices();
  return <Button label="Load" onPress={() => controller.playItem(item)} />;
}

async function renderPlayer(modality: Modality, element = <Player />) {
  const services = createTestServices();
  const item = createTestItem(services, {modality, scriptPath: 'scripts/1'});
  await cacheScript(services, item.audioPath, SCRIPT);
  await renderInAccount(
    <>
      <LoadButton item={item} />
      {element}
    </>,
    {services},
  );
  await pressButton('Load');
  const emitProgress = (positionSec: number) =>
    act(async () => services.voicePlayer.events.emit('progress', positionSec));
  return {...services, emitProgress};
}

function incrementSlider(name: string) {
  fireEvent(screen.getByRole('adjustable', {name}), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });
}

/** A render gives a component's children new props objects. This names the outermost components that rendered. */
async function findRenderedComponents(runUpdate: () => PromiseLike<unknown>) {
  const findAllNodes = () => screen.UNSAFE_root.findAll(() => true);
  const previousProps = new Set(findAllNodes().map(node => node.props));
  await runUpdate();
  const changedNodes = screen.UNSAFE_root.findAll(
    node => !previousProps.has(node.props),
    {deep: false},
  );
  return [
    ...new Set(
      changedNodes.map(node => (node.parent?.type as {name: string}).name),
    ),
  ];
}

test.each(['meditation', 'subliminal'] as const)(
  'a tick within a %s line renders only the scrub bar',
  async modality => {
    const {emitProgress} = await renderPlayer(modality);

    expect(await findRenderedComponents(() => emitProgress(5))).toEqual([
      'ScrubBar',
    ]);
  },
);

test('a tick that reaches a new line renders only the caption and the scrub bar', async () => {
  const {emitProgress} = await renderPlayer('meditation');

  expect(await findRenderedComponents(() => emitProgress(21))).toEqual([
    'RingCaption',
    'ScrubBar',
  ]);
});

test('a tick renders nothing in the mini-player', async () => {
  const {emitProgress} = await renderPlayer('meditation', <MiniPlayer />);

  expect(await findRenderedComponents(() => emitProgress(21))).toEqual([]);
});

test('pressing a script line seeks to it', async () => {
  const {voicePlayer} = await renderPlayer('meditation');
  await pressButton('Show script');

  await pressButton('Chin. This worry.');

  expect(voicePlayer.positionSec).toBe(20);
});

test('hypnosis warns against driving', async () => {
  await renderPlayer('hypnosis');

  expect(screen.getByText(/Never while driving/)).toBeOnTheScreen();
});

describe('without gestures', () => {
  test('the position moves by 15 seconds', async () => {
    const {voicePlayer} = await renderPlayer('meditation');

    incrementSlider('Position');

    expect(voicePlayer.positionSec).toBe(15);
  });

  test('the affirmation volume changes the playing voice by 1 dB', async () => {
    const {voicePlayer} = await renderPlayer('subliminal');
    const defaultGain = voicePlayer.gain;

    incrementSlider('Affirmation volume');

    expect(20 * Math.log10(voicePlayer.gain / defaultGain)).toBeCloseTo(1);
  });

  test('the music volume moves by 5 percent', async () => {
    await renderPlayer('meditation');
    await pressButton('Music and sound');

    incrementSlider('Music volume');

    expect(screen.getByLabelText('Music volume')).toHaveAccessibilityValue({
      text: '75%',
    });
  });

  test('the sleep timer can be set', async () => {
    await renderPlayer('meditation');
    await pressButton('Sleep timer: Off');

    await pressControl('radio', '15 minutes');

    expect(await screen.findByText('Stops in 15:00')).toBeOnTheScreen();
  });
});

describe('tapping', () => {
  test('waits for the first rating', async () => {
    const {voicePlayer} = await renderPlayer('eft');
    expect(voicePlayer.isPlaying).toBe(false);

    await pressButton('Skip the rating');

    expect(voicePlayer.isPlaying).toBe(true);
  });

  test('shows the point and the round of the spoken line', async () => {
    const {emitProgress} = await renderPlayer('eft');
    await pressButton('Skip the rating');

    await emitProgress(41);

    expect(screen.getByLabelText('Tapping point: Eyebrow')).toBeOnTheScreen();
    expect(screen.getByText('Round 2 of 2')).toBeOnTheScreen();
  });

  test('plays haptic taps at a point', async () => {
    const {emitProgress, haptics} = await renderPlayer('eft');
    await pressButton('Skip the rating');

    await emitProgress(21);

    await waitFor(() => expect(haptics.playedKinds).toContain('tap'));
  });
});
