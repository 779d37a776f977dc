import type {ReactElement} from 'react';

import {Row} from '../../../components/layout';
import {AppText, Card, Icon, type IconName} from '../../../components/ui';
import {usePlayReset} from '../../../hooks/catalog/usePlayReset';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ROUTES} from '../../../navigation/routes';
import {sizes} from '../../../theme';
import {styles} from './styles';

interface ShortcutProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

function Shortcut({label, icon, onPress}: ShortcutProps): ReactElement {
  return (
    <Card
      accessibilityLabel={label}
      onPress={onPress}
      gap="xs"
      style={styles.shortcut}>
      <Icon name={icon} size={sizes.iconLarge} />
      <AppText variant="label">{label}</AppText>
    </Card>
  );
}

export function Shortcuts(): ReactElement {
  const navigation = useAppNavigation();
  const playReset = usePlayReset();
  return (
    <Row gap="sm" align="stretch" isWrapping>
      <Shortcut
        label="Create"
        icon="plus"
        onPress={() => navigation.navigate(ROUTES.CREATE)}
      />
      <Shortcut
        label="Guide"
        icon="message-circle"
        onPress={() => navigation.navigate(ROUTES.GUIDE)}
      />
      <Shortcut label="Reset" icon="wind" onPress={() => playReset()} />
    </Row>
  );
}
