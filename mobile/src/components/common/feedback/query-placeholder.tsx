import type { ReactElement } from 'react';

import { EmptyState } from './empty-state';
import { Skeleton, type SkeletonLayout } from './skeleton';
import type { QueryResult } from '../../../hooks/common/use-live-query';
import { API_ERROR_NOTICES } from '../../../lib/format/describe-api-error';
import { Button } from '../ui/button';

interface QueryPlaceholderProps {
  result: QueryResult<unknown>;
  /** What failed to load, for example "the report". */
  subject: string;
  layout: SkeletonLayout;
}

/** Stands in for a query that has no data yet: skeleton, offline state, or error with Retry. */
export function QueryPlaceholder({ result, subject, layout }: QueryPlaceholderProps): ReactElement {
  const retryButton = <Button label="Retry" icon="refresh" variant="secondary" onPress={result.reload} />;

  switch (result.failure) {
    case null:
      return <Skeleton layout={layout} />;
    case 'offline':
      return (
        <EmptyState
          icon="cloud-offline"
          tone="warning"
          title={API_ERROR_NOTICES.offline.title}
          message={`Connect to the internet to load ${subject}.`}
        >
          {retryButton}
        </EmptyState>
      );
    case 'error':
      return (
        <EmptyState
          icon="alert-circle"
          tone="danger"
          title={`Couldn't load ${subject}`}
          message="The connection may be weak. Try again in a moment."
        >
          {retryButton}
        </EmptyState>
      );
  }
}
