import {EXAMPLE_INTENTIONS} from '@sotto/content/exampleIntentions';
import {MODALITIES} from '@sotto/domain/scripts';
import {expect, test} from 'vitest';

import {generateScript} from '../scriptGenerator/generateScript';

const EXAMPLES = MODALITIES.flatMap(modality =>
  EXAMPLE_INTENTIONS[modality].map(text => ({modality, text})),
);

test.each(EXAMPLES)(
  'the example $text gives a personalized $modality with no check-in',
  async ({modality, text}) => {
    const {verdict, isPersonalized} = await generateScript({
      text,
      format: {modality, style: null, ending: null},
      lengthMin: 10,
      seed: 'example',
    });

    expect({verdict, isPersonalized}).toEqual({
      verdict: 'allow',
      isPersonalized: true,
    });
  },
);
