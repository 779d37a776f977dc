import type {ReactElement} from 'react';

import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {ROUTES} from '../../../../navigation/routes';
import {Row} from '../../../layout';
import {AppText, Touchable} from '../../../ui';
import {styles} from './styles';

const LINKS = [
  {page: 'terms', label: 'Terms'},
  {page: 'privacy', label: 'Privacy'},
] as const;

export function LegalLinks(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row justify="center" gap="none">
      {LINKS.map(({page, label}) => (
        <Touchable
          key={page}
          role="link"
          accessibilityLabel={label}
          style={styles.link}
          onPress={() => navigation.navigate(ROUTES.LEGAL, {page})}>
          <AppText variant="caption" style={styles.linkText}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}
