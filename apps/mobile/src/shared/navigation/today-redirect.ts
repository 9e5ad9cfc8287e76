import { useFocusEffect, useRouter } from 'expo-router';

/** Unlike `<Redirect href="/" />`, it does not put a second copy of the tabs on the stack. */
export function TodayRedirect(): null {
  const router = useRouter();
  useFocusEffect(() => router.dismissTo('/'));
  return null;
}
