import { router } from 'expo-router';

export function openComparison(left: string, right: string): void {
  router.navigate({ pathname: '/comparison', params: { left, right } });
}
