export const PAPERS = ['Letter', 'A4'] as const;
export type Paper = (typeof PAPERS)[number];

/** In points. */
export const PAPER_SIZES: Record<Paper, { width: number; height: number }> = {
  Letter: { width: 612, height: 792 },
  A4: { width: 595, height: 842 },
};
export const PAGE_MARGIN = 30;

const LETTER_REGIONS = ['US', 'CA', 'MX', 'PR', 'PH', 'CL', 'CO', 'CR', 'GT', 'PA', 'VE'];

export function usualPaper(regionCode: string | null): Paper {
  return LETTER_REGIONS.includes(regionCode ?? '') ? 'Letter' : 'A4';
}

/** A whole page that needs no script and nothing from the network. */
export interface Printout {
  readonly title: string;
  readonly paper: Paper;
  readonly html: string;
}
