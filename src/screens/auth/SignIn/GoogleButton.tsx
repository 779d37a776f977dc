import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';

import {AppText, Touchable} from '../../../components/ui';
import type {ProviderButtonProps} from '../../../device/platformSignIn';
import {sizes} from '../../../theme';
import {googleBrand} from '../../../theme/googleBrand';
import {styles} from './styles';

const LABEL = 'Continue with Google';

export function GoogleButton({onPress}: ProviderButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={LABEL}
      style={styles.googleButton}
      onPress={onPress}>
      <Svg
        aria-hidden
        width={sizes.icon}
        height={sizes.icon}
        viewBox={googleBrand.logoViewBox}>
        {googleBrand.logoPaths.map(path => (
          <Path key={path.fill} {...path} />
        ))}
      </Svg>
      <AppText variant="button" style={styles.googleLabel}>
        {LABEL}
      </AppText>
    </Touchable>
  );
}
