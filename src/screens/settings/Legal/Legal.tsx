import {LEGAL_PAGES} from '@sotto/content/legal';
import type {ReactElement} from 'react';

import {Screen, ScreenHeader, Stack} from '../../../components/layout';
import {AppText, type ArtworkSource, CoverCard} from '../../../components/ui';
import type {ScreenProps} from '../../../navigation/routes';
import {formatDate} from '../../../services/format/formatDate';
import {LibraryList} from './LibraryList';

const ARTWORKS: Record<keyof typeof LEGAL_PAGES, ArtworkSource> = {
  terms: {modality: 'meditation', seed: 'terms', scene: 'ridges'},
  privacy: {modality: 'hypnosis', seed: 'privacy', scene: 'pines'},
  licences: {modality: 'subliminal', seed: 'licences', scene: 'dunes'},
};

export function Legal({navigation, route}: ScreenProps<'Legal'>): ReactElement {
  const {page} = route.params;
  const {title, headline, updatedOn, summary, sections} = LEGAL_PAGES[page];
  return (
    <Screen
      gap="xl"
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      <CoverCard
        artwork={ARTWORKS[page]}
        title={headline}
        subtitle={`Updated ${formatDate(updatedOn)}`}
      />
      <AppText variant="bodyLarge">{summary}</AppText>
      {sections.map(({heading, paragraphs}) => (
        <Stack key={heading} gap="sm">
          <AppText variant="subheading">{heading}</AppText>
          {paragraphs.map(paragraph => (
            <AppText key={paragraph} color="textSecondary" selectable>
              {paragraph}
            </AppText>
          ))}
        </Stack>
      ))}
      {page === 'licences' && <LibraryList />}
    </Screen>
  );
}
