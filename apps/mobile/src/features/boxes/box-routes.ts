import { router, useLocalSearchParams, type Href } from 'expo-router';

export function buildBoxHref(boxId: string): Href {
  return { pathname: '/box/[boxId]', params: { boxId } };
}

export function openBoxMembers(boxId: string): void {
  router.navigate({ pathname: '/box/[boxId]/members', params: { boxId } });
}

export function returnToBoxList(): void {
  router.dismissTo('/circle?segment=boxes');
}

export function useBoxIdParam(): string {
  const { boxId } = useLocalSearchParams();
  return typeof boxId === 'string' ? boxId : '';
}
