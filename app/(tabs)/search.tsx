import type { ReactElement } from 'react';

import { ResultList } from '@/components/search/ResultList';
import { ResultMap } from '@/components/search/ResultMap';
import { SearchControls } from '@/components/search/SearchControls';
import { Screen } from '@/components/ui';
import { useRestaurantSearch } from '@/hooks/useRestaurantSearch';
import { useSearchStore } from '@/stores/searchStore';

export default function SearchRoute(): ReactElement {
  const search = useRestaurantSearch();
  const view = useSearchStore((state) => state.view);

  return (
    <Screen scrollable={false} padded={false}>
      <SearchControls search={search} />
      {view === 'list' ? (
        <ResultList search={search} />
      ) : (
        <ResultMap key={search.parameters.country} search={search} />
      )}
    </Screen>
  );
}
