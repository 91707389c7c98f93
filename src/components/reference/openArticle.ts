import { router } from 'expo-router';

/** Whatever `id` holds, it is only ever a parameter of the article route, so no link can leave the app. */
export function openArticle(id: string): void {
  router.push({ pathname: '/reference/[id]', params: { id } });
}
