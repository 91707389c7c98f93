/** What the article of one QC check says, in markdown. */
export interface CheckNote {
  title: string;
  summary: string;
  tags: string[];
  tests: string;
  causes: string[];
  remedy: string;
}
