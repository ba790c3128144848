import type { Services } from '../services';

export const LEGAL_PAGES = ['home', 'privacy', 'delete-account'] as const;

export interface LegalPage {
  title: string;
  introduction: string;
  sections: { heading: string; points: string[]; areSteps?: boolean }[];
}

/** The pages in one language. They must change whenever what the product stores does. */
export type LegalWords = (operator: Services['settings']['operator']) => {
  pages: Record<(typeof LEGAL_PAGES)[number], LegalPage>;
  contact: string;
  notFound: string;
};
