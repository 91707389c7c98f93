export interface ArticleText {
  id: string;
  title: string;
  /** One line, shown in the list and under the title. */
  summary: string;
  /** Words to find the article by, such as other names for its subject. */
  tags: string[];
  /** Markdown. A link's target is an article's id, and a right-aligned column is set as figures. */
  body: string;
}

export interface Article extends ArticleText {
  group: string;
}
