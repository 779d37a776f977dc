import {type ReactElement, useState} from 'react';

import {ConsentStep} from './ConsentStep';
import {PromptStep} from './PromptStep';
import {ReviewStep} from './ReviewStep';
import type {Takes} from './useTakes';

/** Resumes at the first prompt that has no take. */
export function SetupSteps({takes}: {takes: Takes}): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const missingIndex = takes.uris.indexOf(null);
  const isComplete = missingIndex === -1;

  if (selectedIndex === null && isComplete) {
    return <ReviewStep takes={takes} onSelectPrompt={setSelectedIndex} />;
  }
  if (selectedIndex === null && takes.uris.every(uri => uri === null)) {
    return <ConsentStep onAgree={() => setSelectedIndex(0)} />;
  }
  const promptIndex = selectedIndex ?? missingIndex;
  return (
    <PromptStep
      key={promptIndex}
      promptIndex={promptIndex}
      takeUri={takes.uris[promptIndex]}
      failure={
        takes.failure?.promptIndex === promptIndex ? takes.failure : null
      }
      nextAction={{
        label: isComplete ? 'Review recordings' : 'Next passage',
        onPress: () => setSelectedIndex(null),
      }}
      onRecorded={recordingPath => {
        setSelectedIndex(promptIndex);
        return takes.saveTake(promptIndex, recordingPath);
      }}
    />
  );
}
