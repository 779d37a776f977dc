import {getMaxFontScale} from './typography';

test('body text can double', () => {
  expect(getMaxFontScale('bodyLarge')).toBe(2);
});

test('a title grows less than body text', () => {
  expect(getMaxFontScale('title')).toBe(1.4);
});

test('the display size has a limit of 1, the lowest that React Native accepts', () => {
  expect(getMaxFontScale('display')).toBe(1);
});
