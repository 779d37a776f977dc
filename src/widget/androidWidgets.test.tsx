import {render, screen} from '@testing-library/react-native';
import {OverlapWidget, TextWidget} from 'react-native-android-widget';

import {createMemoryStorage} from '../../dev/fakes/createMemoryStorage';
import type {WidgetSize} from './AffirmationWidget';
import {renderStoredWidget, updateAndroidWidgets} from './androidWidgets';
import {WIDGET_PROMPT} from './widgetAppearance';

const TEXTS = ['Line 1', 'Line 2', 'Line 3', 'Line 4', 'Line 5'];
const SMALL_SIZE = {width: 150, height: 150};
const LARGE_SIZE = {width: 340, height: 360};

async function renderWidget(texts: string[], size: WidgetSize) {
  const storage = createMemoryStorage();
  await updateAndroidWidgets(storage, texts);
  render(await renderStoredWidget(storage, size));
}

function getRowTexts() {
  const [, ...rows] = screen.UNSAFE_getAllByType(TextWidget);
  return rows.map(row => row.props.text);
}

test('a large widget shows all five affirmations', async () => {
  await renderWidget(TEXTS, LARGE_SIZE);

  expect(getRowTexts()).toEqual(TEXTS);
});

test('a small widget shows one affirmation', async () => {
  await renderWidget(TEXTS, SMALL_SIZE);

  expect(getRowTexts()).toEqual([expect.stringMatching(/^Line/)]);
});

test('a widget with no flagged affirmation shows the prompt', async () => {
  await renderWidget([], LARGE_SIZE);

  expect(getRowTexts()).toEqual([WIDGET_PROMPT]);
});

test('a widget added before the first launch shows the prompt', async () => {
  render(await renderStoredWidget(createMemoryStorage(), SMALL_SIZE));

  expect(getRowTexts()).toEqual([WIDGET_PROMPT]);
});

test('a tap opens the affirmations URL', async () => {
  await renderWidget(TEXTS, SMALL_SIZE);

  expect(screen.UNSAFE_getByType(OverlapWidget).props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: {uri: 'sotto://affirmations'},
  });
});
