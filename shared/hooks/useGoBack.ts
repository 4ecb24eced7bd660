import { useRouter } from 'expo-router';

/** Returns a function that shows the previous screen, or the Pond when there is none. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
