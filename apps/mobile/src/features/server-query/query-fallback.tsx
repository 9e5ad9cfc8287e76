import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { describeApiError } from '../../infrastructure/api/api-error';
import { useIsOnline } from '../../infrastructure/network/use-is-online';
import { Banner } from '../../shared/components/banner';
import { EmptyState } from '../../shared/components/empty-state';
import { ErrorState } from '../../shared/components/error-state';
import { IconBadge } from '../../shared/components/icon-badge';

interface QueryStatus extends Pick<UseQueryResult, 'error' | 'isFetching'> {
  refetch: () => unknown;
}

interface QueryFallbackProps {
  query: QueryStatus;
  skeleton: ReactElement;
}

/** The loading, offline or error state of a server query that has no data. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps) {
  if (!useIsOnline()) {
    return (
      <EmptyState
        artwork={<IconBadge icon="offline" size={72} />}
        title="You’re offline"
        message="This will load as soon as you’re connected."
      />
    );
  }
  if (!query.error || query.isFetching) return skeleton;
  return (
    <ErrorState
      title="That didn’t load"
      message={describeApiError(query.error)}
      onRetry={query.refetch}
    />
  );
}

/** Says that the data of a server query may be outdated, while it cannot be reloaded. */
export function StaleDataBanner({ query }: { query: QueryStatus }) {
  if (!useIsOnline()) {
    return (
      <Banner
        severity="warning"
        icon="offline"
        message="You’re offline. This may be out of date."
      />
    );
  }
  if (!query.error) return null;
  return (
    <Banner
      severity="warning"
      icon="cloudOff"
      message="This couldn’t be refreshed."
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}
