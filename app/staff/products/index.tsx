import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { PaginatedList } from '@/components/app/PaginatedList';
import { RoleGate } from '@/components/app/RoleGate';
import { ProductSummaryCard } from '@/components/staff/products/ProductSummaryCard';
import { IconButton, Screen, SearchField, StateView, UnderlineTabs } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useProductSearch } from '@/hooks/useStaffProducts';
import { normalizeBarcode } from '@/utils/barcode';

const TITLE = 'Products';
const MAX_QUERY_LENGTH = 100;

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'unreviewed', label: 'Unreviewed' },
] as const;

function openNewProduct(barcode: string | null): void {
  router.push(`/staff/products/${barcode ?? 'new'}`);
}

function ProductList(): ReactElement {
  const unreviewed = useLocalSearchParams<{ filter?: string }>().filter === 'unreviewed';
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim());
  const query = useProductSearch({ q, unreviewed });

  const empty = unreviewed ? (
    <StateView
      illustration="check"
      tint="green"
      title={q ? 'No unreviewed products match' : 'Every product is reviewed'}
      action={{ label: 'Show all products', onPress: () => router.setParams({ filter: 'all' }) }}
    />
  ) : (
    <StateView
      illustration="magnifier"
      title={q ? 'No products match' : 'No products yet'}
      message={q ? 'Check the spelling, or add the product.' : undefined}
      action={{ label: 'Add a product', onPress: () => openNewProduct(normalizeBarcode(q)) }}
    />
  );

  return (
    <Screen
      title={TITLE}
      scrollable={false}
      padded={false}
      headerRight={
        <IconButton
          variant="plain"
          icon="add"
          label="New product"
          onPress={() => openNewProduct(null)}
        />
      }
    >
      <PaginatedList
        query={query}
        keyExtractor={({ barcode }) => barcode}
        renderItem={({ item }) => <ProductSummaryCard product={item} />}
        header={
          <>
            <SearchField
              placeholder="Name, brand or barcode"
              value={searchText}
              maxLength={MAX_QUERY_LENGTH}
              onChangeText={setSearchText}
            />
            <UnderlineTabs
              options={FILTER_OPTIONS}
              value={unreviewed ? 'unreviewed' : 'all'}
              onChange={(filter) => router.setParams({ filter })}
            />
          </>
        }
        empty={empty}
      />
    </Screen>
  );
}

export default function StaffProductsRoute(): ReactElement {
  return (
    <RoleGate requiredRole="staff" title={TITLE}>
      <ProductList />
    </RoleGate>
  );
}
