import type {LedgerEntry} from '@sotto/domain/credits';
import type {ReactElement} from 'react';

import {Row} from '../../../components/layout';
import {AppText, IconCircle, RowText} from '../../../components/ui';
import {useProfile} from '../../../hooks/account/useProfile';
import {formatTimestamp} from '../../../services/format/formatDate';
import {sizes} from '../../../theme';
import {describeLedgerEntry, formatDelta} from './describeLedgerEntry';
import {styles} from './styles';

interface LedgerRowProps {
  entry: LedgerEntry;
  sessionTitle?: string;
}

export function LedgerRow({entry, sessionTitle}: LedgerRowProps): ReactElement {
  const {timezone} = useProfile();
  const {label, icon} = describeLedgerEntry(entry);
  const date = formatTimestamp(entry.createdAt, timezone);
  const color = entry.delta > 0 ? 'highlight' : 'text';
  return (
    <Row accessible gap="md" align="center" style={styles.row}>
      <IconCircle icon={icon} color={color} size={sizes.thumbnailSmall} />
      <RowText
        title={sessionTitle ?? label}
        subtitle={sessionTitle ? `${label} · ${date}` : date}
      />
      <AppText variant="label" color={color}>
        {formatDelta(entry.delta)}
      </AppText>
    </Row>
  );
}
