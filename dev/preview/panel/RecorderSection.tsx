import type {ReactElement} from 'react';

import {RECORDER_INPUTS, recorderInputSetting} from '../services/recorder';
import {Section, SettingSelect} from './controls';

export function RecorderSection(): ReactElement {
  return (
    <Section title="Recorder">
      <SettingSelect
        label="Recorder input"
        setting={recorderInputSetting}
        options={RECORDER_INPUTS}
      />
      <p>
        computer-input is your real microphone. The others are samples that read
        the prompt on the screen, and arrive whole however early you stop.
      </p>
    </Section>
  );
}
