import type { ColorName } from '@dayleaf/tokens';

export type Severity = 'info' | 'warning' | 'danger';

export const SEVERITY_COLORS: Record<Severity, { background: ColorName; foreground: ColorName }> = {
  info: { background: 'accentSubtle', foreground: 'accent' },
  warning: { background: 'highlightSubtle', foreground: 'highlightText' },
  danger: { background: 'dangerSubtle', foreground: 'danger' },
};
