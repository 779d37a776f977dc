import {expect, test} from 'vitest';

import {parseAppConfig} from './parseAppConfig';

const CONFIG = {
  firebase: {apiKey: 'key', appId: '1:2:web:3', projectId: 'sotto'},
  googleWebClientId: 'client',
};

test('a complete configuration is accepted', () => {
  expect(parseAppConfig(CONFIG)).toEqual(CONFIG);
});

test('the error names every blank or absent setting', () => {
  const config = {firebase: {...CONFIG.firebase, apiKey: ' '}};

  expect(() => parseAppConfig(config)).toThrow(
    'app.config.json has no value for firebase.apiKey, googleWebClientId.',
  );
});
