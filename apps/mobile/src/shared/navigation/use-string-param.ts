import { useLocalSearchParams } from 'expo-router';

/** Returns an empty string if the route parameter `name` is missing or repeated. */
export function useStringParam(name: string): string {
  const value = useLocalSearchParams()[name];
  return typeof value === 'string' ? value : '';
}
