import type { ComponentProps, ReactElement } from 'react';

import { StateView } from '@/components/ui';
import { countFilters, useSearchStore } from '@/stores/searchStore';

type NoMatchesViewProps = Pick<ComponentProps<typeof StateView>, 'compact'>;

export function NoMatchesView({ compact }: NoMatchesViewProps): ReactElement {
  const { text, filters, view, startSearch } = useSearchStore();

  if (!text && countFilters(filters) === 0) {
    return (
      <StateView
        compact={compact}
        title="No restaurants here yet"
        message="Try another country, or check back soon."
      />
    );
  }
  return (
    <StateView
      compact={compact}
      title="No restaurants match"
      message="Try another spelling, or search with fewer filters."
      action={{ label: 'Clear filters', onPress: () => startSearch({ view }) }}
    />
  );
}
