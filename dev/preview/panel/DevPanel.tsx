import type {ComponentType, ReactElement} from 'react';

import {BillingSection} from './BillingSection';
import {ClockSection} from './ClockSection';
import type {SectionProps} from './controls';
import {DeviceSection} from './DeviceSection';
import {LiveSection} from './LiveSection';
import {LoginSection} from './LoginSection';
import {MailSection} from './MailSection';
import {PlatformSignInSection} from './PlatformSignInSection';
import {PushSection} from './PushSection';
import {RecorderSection} from './RecorderSection';
import {RenderSection} from './RenderSection';
import {TranscriptSection} from './TranscriptSection';

const SECTIONS: ComponentType<SectionProps>[] = [
  MailSection,
  LoginSection,
  ClockSection,
  LiveSection,
  BillingSection,
  DeviceSection,
  RenderSection,
  PushSection,
  RecorderSection,
  TranscriptSection,
  PlatformSignInSection,
];

export function DevPanel({services}: SectionProps): ReactElement[] {
  return SECTIONS.map((PanelSection, index) => (
    <PanelSection key={index} services={services} />
  ));
}
