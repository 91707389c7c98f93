import { router } from 'expo-router';

/**
 * Opens an article, at the table row whose first cell is `row` if one is given. Whatever `id` holds, it is only
 * ever a parameter of the article route, so no link can leave the app.
 */
export function openArticle(id: string, row?: string): void {
  router.navigate({ pathname: '/reference/[id]', params: row ? { id, row } : { id } });
}
