import type { ComponentProps, ReactElement } from 'react';

import { StateView } from '@/components/ui';
import { useSearchStore } from '@/stores/searchStore';

type NoMatchesViewProps = Pick<ComponentProps<typeof StateView>, 'compact'>;

export function NoMatchesView({ compact }: NoMatchesViewProps): ReactElement {
  const { view, startSearch } = useSearchStore();
  return (
    <StateView
      compact={compact}
      title="No restaurants match"
      message="Try another spelling, or search with fewer filters."
      action={{ label: 'Clear filters', onPress: () => startSearch({ view }) }}
    />
  );
}
