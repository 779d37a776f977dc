import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Row, Stack} from '../../../components/layout';
import {AppText, Card} from '../../../components/ui';
import {
  formatBytes,
  type StorageUsage,
} from '../../../services/downloads/storageUsage';
import {artworkPalettes, colors} from '../../../theme';
import {styles} from './styles';

const CATEGORIES = [
  {
    field: 'sessionBytes',
    label: 'Your sessions',
    backgroundColor: colors.accent,
  },
  {field: 'musicBytes', label: 'Music', backgroundColor: colors.highlight},
  {
    field: 'otherBytes',
    label: 'Library and more',
    backgroundColor: artworkPalettes.subliminal.horizon,
  },
] as const;

export function UsageCard({usage}: {usage: StorageUsage}): ReactElement {
  return (
    <Card padding="gutter" gap="lg">
      <Stack accessible gap="xs">
        <AppText variant="overline" color="textSecondary">
          On this phone
        </AppText>
        <AppText variant="number">{formatBytes(usage.totalBytes)}</AppText>
      </Stack>
      <View aria-hidden style={styles.bar}>
        {CATEGORIES.map(({field, backgroundColor}) => (
          <View key={field} style={{flexGrow: usage[field], backgroundColor}} />
        ))}
      </View>
      {CATEGORIES.map(({field, label, backgroundColor}) => (
        <Row key={field} accessible gap="md">
          <View style={[styles.swatch, {backgroundColor}]} />
          <AppText variant="bodySmall" style={styles.categoryLabel}>
            {label}
          </AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {formatBytes(usage[field])}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}
