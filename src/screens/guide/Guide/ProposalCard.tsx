import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {
  getProposedSessionId,
  type Message,
  type Proposal,
} from '@sotto/domain/guide';
import {MODALITY_LABELS} from '@sotto/domain/scripts';
import {VOICE_NAMES} from '@sotto/domain/voices';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Row, Stack} from '../../../components/layout';
import {AppText, Artwork, Card, MediaRow} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ROUTES} from '../../../navigation/routes';
import {formatCreditCost} from '../../../services/create/formatSession';
import {ProposalActions} from './ProposalActions';
import {styles} from './styles';

const CLOSED_LABELS = {approved: 'Approved', declined: 'Declined'};

interface ProposalCardProps {
  conversationId: string;
  message: Message;
  proposal: Proposal;
}

export function ProposalCard({
  conversationId,
  message,
  proposal,
}: ProposalCardProps): ReactElement | null {
  const navigation = useAppNavigation();
  const scrim = useIsLargeText() ? 'full' : 'bottom';
  const {id: messageId, proposalStatus = 'replaced', sessionId} = message;
  const {title, modality, lengthMin, voiceId} = proposal;
  const artwork = {modality, seed: getProposedSessionId(messageId)};
  const timeOfDay = proposal.style === 'sleep' ? ' · Bedtime' : '';
  const settings = `${MODALITY_LABELS[modality]} · ${lengthMin} min${timeOfDay}`;

  if (proposalStatus === 'replaced') {
    return null;
  }
  if (proposalStatus !== 'open') {
    return (
      <MediaRow
        isCard
        artwork={artwork}
        overline={CLOSED_LABELS[proposalStatus]}
        title={title}
        subtitle={settings}
        hasChevron={sessionId !== undefined}
        onPress={
          sessionId === undefined
            ? undefined
            : () => navigation.navigate(ROUTES.SESSION_DETAIL, {sessionId})
        }
      />
    );
  }
  return (
    <Card padding="none" gap="none" style={styles.proposal}>
      <View style={styles.proposalCover}>
        <Artwork {...artwork} detail="cover" scrim={scrim} />
        <AppText variant="overline">Proposed session</AppText>
        <AppText variant="subheading">{title}</AppText>
      </View>
      <Stack gap="md" style={styles.proposalBody}>
        <AppText variant="bodySmall">{proposal.intention}</AppText>
        <Row gap="xs" justify="space-between" isWrapping>
          <AppText variant="caption" color="textSecondary">
            {settings} · Voice: {VOICE_NAMES[voiceId]}
          </AppText>
          <AppText variant="caption" color="highlight">
            {formatCreditCost(proposal.creditCost)}
          </AppText>
        </Row>
        <ProposalActions
          conversationId={conversationId}
          messageId={messageId}
        />
      </Stack>
    </Card>
  );
}
