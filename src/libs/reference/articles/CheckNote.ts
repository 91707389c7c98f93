/** What the article of one QC check says, in markdown. */
export interface CheckNote {
  summary: string;
  tags: string[];
  tests: string;
  causes: string[];
  remedy: string;
}
