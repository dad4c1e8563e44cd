import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { QueryErrorView } from '@/components/app/QueryErrorView';
import { StaleDataBanner } from '@/components/app/StaleDataBanner';
import { ListSkeleton, Screen } from '@/components/ui';
import { hasErrorStatus } from '@/services/api/errors';

interface QueryBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  /** Placeholders in the shape of the content. */
  skeleton?: ReactNode;
  /** Replaces the default state for a 404. */
  notFound?: ReactNode;
  /**
   * Set it when `children` renders its own Screen: the other states then get a Screen with this
   * title, and showing StaleDataBanner is left to `children`.
   */
  screenTitle?: string;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or why there is none. Data stays on screen if a refetch fails. */
export function QueryBoundary<Data>({
  query,
  skeleton = <ListSkeleton />,
  notFound,
  screenTitle,
  children,
}: QueryBoundaryProps<Data>): ReactElement {
  const isNotFound = hasErrorStatus(query.error, 404);

  if (query.data !== undefined && !isNotFound) {
    return (
      <>
        {screenTitle === undefined && <StaleDataBanner query={query} />}
        {children(query.data)}
      </>
    );
  }

  function renderFallback(): ReactNode {
    if (!query.isError) return skeleton;
    if (isNotFound && notFound) return notFound;
    return <QueryErrorView error={query.error} onRetry={() => void query.refetch()} />;
  }

  if (screenTitle === undefined) return <>{renderFallback()}</>;
  return <Screen title={screenTitle}>{renderFallback()}</Screen>;
}
