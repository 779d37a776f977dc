import libraries from './libraries.json';
import licences from './licences.json';
import privacy from './privacy.json';
import terms from './terms.json';

interface LegalPage {
  title: string;
  headline: string;
  /** YYYY-MM-DD. */
  updatedOn: string;
  summary: string;
  sections: {heading: string; paragraphs: string[]}[];
}

interface Library {
  name: string;
  licence: string;
  /** Null when the package's licence file names no holder. */
  copyright: string | null;
}

export const LEGAL_PAGES = {terms, privacy, licences} satisfies Record<
  string,
  LegalPage
>;

/** The direct runtime dependencies of the app and the functions. */
export const LIBRARIES: Library[] = libraries;

export const DISCLAIMER =
  'For adults 18 and over. Sotto is a personal-development tool, not medical or mental-health treatment.';
