import {EXAMPLE_INTENTIONS} from '@sotto/content/exampleIntentions';
import {INTENTION_LIMITS} from '@sotto/domain/sessions';
import type {ReactElement} from 'react';

import {Row} from '../../../components/layout';
import {AppText, Card, Group, Icon, TextField} from '../../../components/ui';
import {sizes} from '../../../theme';
import {AnalysisCard} from './AnalysisCard';
import {styles} from './styles';
import type {CreateState} from './useCreate';

interface IntentionStepProps extends CreateState {
  onAnalysisShown: () => void;
}

export function IntentionStep({
  form,
  check,
  settings,
  onAnalysisShown,
}: IntentionStepProps): ReactElement {
  const {modality, intention} = form.values;

  function setIntention(text: string): void {
    form.updateValues({intention: text, themeId: null, style: null});
  }

  return (
    <>
      <TextField
        label="Your intention"
        isLabelHidden
        placeholder="Say it the way you’d tell a friend"
        hint="We write from your own words."
        value={intention}
        error={check.intentionError}
        maxCharacters={INTENTION_LIMITS.max}
        multiline
        minLines={check.analysis ? 2 : 4}
        readOnly={check.submission.isPending}
        onChangeText={setIntention}
      />
      {settings && (
        <AnalysisCard
          form={form}
          check={check}
          settings={settings}
          onLayout={onAnalysisShown}
        />
      )}
      {intention.trim() === '' && (
        <Group title="Or start from an example">
          {EXAMPLE_INTENTIONS[modality].map(example => (
            <Card
              key={example}
              accessibilityLabel={`Use example: ${example}`}
              onPress={() => setIntention(example)}>
              <Row>
                <Icon name="quote" size={sizes.iconSmall} color="accent" />
                <AppText variant="bodySmall" style={styles.fill}>
                  {example}
                </AppText>
              </Row>
            </Card>
          ))}
        </Group>
      )}
    </>
  );
}
