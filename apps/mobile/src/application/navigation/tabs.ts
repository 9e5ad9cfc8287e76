import type { IconName } from '../../shared/components/icon-symbols';

export interface TabDefinition {
  routeName: string;
  href: string;
  label: string;
  icon: IconName;
}

export const TABS: readonly TabDefinition[] = [
  { routeName: 'index', href: '/', label: 'Today', icon: 'dashboard' },
  { routeName: 'history', href: '/history', label: 'History', icon: 'calendar' },
  { routeName: 'journey', href: '/journey', label: 'Journey', icon: 'chart' },
  { routeName: 'circle', href: '/circle', label: 'Circle', icon: 'people' },
];
