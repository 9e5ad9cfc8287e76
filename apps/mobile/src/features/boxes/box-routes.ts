import { router, type Href } from 'expo-router';

import { useStringParam } from '../../shared/navigation/use-string-param';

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
  return useStringParam('boxId');
}
