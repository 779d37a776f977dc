import type {ReactElement} from 'react';

import {NETWORK_STATES} from '../../fakes/createFakeNetwork';
import {
  FONT_SCALES,
  fontScaleSetting,
  networkSetting,
  permissionSettings,
} from '../settings';
import {Section, SettingSelect} from './controls';

const PERMISSION_STATUSES = ['undetermined', 'granted', 'denied'] as const;

export function DeviceSection(): ReactElement {
  return (
    <Section title="Device">
      <SettingSelect
        label="Network"
        setting={networkSetting}
        options={NETWORK_STATES}
      />
      <SettingSelect
        label="Microphone"
        setting={permissionSettings.microphone}
        options={PERMISSION_STATUSES}
      />
      <SettingSelect
        label="Notifications"
        setting={permissionSettings.notifications}
        options={PERMISSION_STATUSES}
      />
      <SettingSelect
        label="Text size"
        setting={fontScaleSetting}
        options={FONT_SCALES}
      />
    </Section>
  );
}
