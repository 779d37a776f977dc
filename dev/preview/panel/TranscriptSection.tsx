import {type ReactElement, useSyncExternalStore} from 'react';

import {transcriberSettings} from '../services/transcriber';
import {Section, SettingSelect} from './controls';

const TRANSCRIBER_STATUSES = ['available', 'denied', 'unsupported'] as const;

export function TranscriptSection(): ReactElement {
  const {status, transcript} = transcriberSettings;
  const text = useSyncExternalStore(transcript.onChange, transcript.getValue);
  return (
    <Section title="Dictation">
      <SettingSelect
        label="Recognizer"
        setting={status}
        options={TRANSCRIBER_STATUSES}
      />
      <label>
        Transcript
        <input
          value={text}
          onChange={event => transcript.setValue(event.target.value)}
        />
      </label>
    </Section>
  );
}
