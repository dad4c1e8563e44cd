import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/ui';
import type { CursorQueryResult } from '@/hooks/useCursorQuery';

import { ErrorBanner } from './ErrorBanner';

interface PaginationFooterProps extends Pick<ComponentProps<typeof Button>, 'variant'> {
  query: CursorQueryResult<unknown>;
  label?: string;
}

/** The error and the next-page button of a list inside a sheet or a scrolling screen. */
export function PaginationFooter({
  query,
  label = 'Show more',
  variant = 'link',
}: PaginationFooterProps): ReactElement {
  return (
    <>
      <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />
      {query.hasNextPage && (
        <Button
          variant={variant}
          label={label}
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}
