import {
  CRISIS_REGIONS,
  type CrisisRegion,
  HELPLINE_DIRECTORY_HOST,
  type HelpTopic,
} from '@sotto/content/crisis';
import {type ReactElement, useState} from 'react';
import {Linking} from 'react-native';

import {useAction} from '../../../../hooks/useAction';
import {useDeviceServices} from '../../../../hooks/useDeviceServices';
import {findCrisisRegion} from '../../../../services/safety/findCrisisRegion';
import {Stack} from '../../../layout';
import {OptionSheet, type SheetOption} from '../../../modals';
import {ListGroup, ListRow, Notice} from '../../../ui';

const OTHER_REGION_NAME = 'Elsewhere';

const REGION_OPTIONS: SheetOption<CrisisRegion | null>[] = [
  ...CRISIS_REGIONS.map(region => ({value: region, label: region.name})),
  {value: null, label: OTHER_REGION_NAME},
];

interface CrisisLinesProps {
  topic?: HelpTopic;
}

/** Needs no network, account or membership. */
export function CrisisLines({
  topic = 'crisis',
}: CrisisLinesProps): ReactElement {
  const {clock} = useDeviceServices();
  const [region, setRegion] = useState(() =>
    findCrisisRegion(clock.getTimezone()),
  );
  const [isSelectingRegion, setIsSelectingRegion] = useState(false);
  const openUrl = useAction((url: string) => Linking.openURL(url));
  // A region's abuse lines do not serve everyone in it, such as callers in Canada.
  const hasDirectory = region === null || topic === 'abuse';

  function dialNumber(phoneNumber: string): void {
    openUrl.run(`tel:${phoneNumber.replace(/ /g, '')}`);
  }

  return (
    <Stack>
      <ListGroup>
        {region?.helplines[topic].map(({name, phoneNumber}) => (
          <ListRow
            key={phoneNumber}
            icon="phone"
            title={`Call ${phoneNumber}`}
            subtitle={`${name} · day and night`}
            onPress={() => dialNumber(phoneNumber)}
          />
        ))}
        {hasDirectory && (
          <ListRow
            icon="external-link"
            title="Find a helpline near you"
            subtitle={HELPLINE_DIRECTORY_HOST}
            onPress={() => openUrl.run(`https://${HELPLINE_DIRECTORY_HOST}`)}
          />
        )}
        <ListRow
          icon="life-buoy"
          title={`Call ${region?.emergencyNumber ?? 'your local emergency number'}`}
          subtitle="If you’re in danger right now"
          onPress={
            region ? () => dialNumber(region.emergencyNumber) : undefined
          }
        />
        <ListRow
          icon="globe"
          title="Region"
          value={region?.name ?? OTHER_REGION_NAME}
          onPress={() => setIsSelectingRegion(true)}
        />
      </ListGroup>
      {openUrl.error && (
        <Notice
          variant="error"
          message="This device couldn’t open that. Use the number or address above on any phone."
        />
      )}
      <OptionSheet
        isVisible={isSelectingRegion}
        title="Where are you?"
        options={REGION_OPTIONS}
        value={region}
        onSelect={setRegion}
        onClose={() => setIsSelectingRegion(false)}
      />
    </Stack>
  );
}
