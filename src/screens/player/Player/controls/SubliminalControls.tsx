import {AFFIRMATION_LEVEL_LIMITS_DB} from '@sotto/domain/playback';
import type {ReactElement} from 'react';
import {Platform} from 'react-native';

import {Card, SwitchRow} from '../../../../components/ui';
import {useMixSettings} from '../../../../hooks/playback/useMixSettings';
import {LevelSlider} from './LevelSlider';
import {styles} from './styles';

function describeLevel(levelDb: number): string {
  if (levelDb < -30) {
    return 'Hidden';
  }
  if (levelDb < -18) {
    return 'Faint';
  }
  return levelDb < -8 ? 'Soft' : 'Clear';
}

export function SubliminalControls(): ReactElement {
  const [settings, updateSettings] = useMixSettings();
  const levelName = settings.shouldMixWithOthers
    ? 'mixedAffirmationLevelDb'
    : 'affirmationLevelDb';
  const levelDb = settings[levelName];
  return (
    <Card gap="none" style={styles.subliminalCard}>
      <LevelSlider
        label="Affirmation volume"
        value={levelDb}
        valueText={`${describeLevel(levelDb)} · ${String(levelDb).replace('-', '−')} dB`}
        limits={AFFIRMATION_LEVEL_LIMITS_DB}
        step={1}
        onChange={value => updateSettings({[levelName]: value})}
      />
      <SwitchRow
        title="Mix with other audio"
        subtitle={Platform.select({
          ios: 'Play under other apps. No lock-screen controls while mixing.',
          default: 'Play under your music or a podcast',
        })}
        value={settings.shouldMixWithOthers}
        onValueChange={shouldMixWithOthers =>
          updateSettings({shouldMixWithOthers})
        }
      />
    </Card>
  );
}
