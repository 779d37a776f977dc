import {CATEGORIES, type Category, SITUATIONS} from '@sotto/content/guide';

import type {Answer} from '../reading/UserMessage';

/** The wording for the answer's category, when it has one. */
export function findCategory(answer: Answer): Category | undefined {
  const {stage, categoryId, feelings} = answer;
  if (!answer.isClear && feelings === null) {
    return undefined;
  }
  if (stage === 'issue' || stage === 'example') {
    const situation = SITUATIONS[categoryId ?? ''];
    return (
      situation && {summary: situation.subject, responses: situation[stage]}
    );
  }
  // A feeling that the user names is surer than the classifier, unless relief came with it.
  const isNamedFeeling =
    stage === 'feeling' && feelings !== null && categoryId !== 'reliefThenPain';
  return CATEGORIES[stage][
    (isNamedFeeling ? feelings.categoryId : categoryId) ?? ''
  ];
}
