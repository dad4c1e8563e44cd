import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CartCard } from '@/components/checkout/CartCard';
import { HomeTiles } from '@/components/home/HomeTiles';
import { SavedShelf } from '@/components/home/SavedShelf';
import { ActiveOrderCard } from '@/components/orders/ActiveOrderCard';
import { RecentScans } from '@/components/products/RecentScans';
import { CountrySheet } from '@/components/restaurants/CountrySheet';
import { Chip, Logo, Screen, SearchFieldButton } from '@/components/ui';
import { useCountry } from '@/hooks/useCountry';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useSearchStore } from '@/stores/searchStore';
import { COUNTRIES } from '@/utils/countries';

export default function HomeRoute(): ReactElement {
  const { country, pickCountry } = useCountry();
  const startSearch = useSearchStore((state) => state.startSearch);
  const [isPickingCountry, setIsPickingCountry] = useState(false);
  const isNarrow = useIsNarrowLayout();
  const countryName = COUNTRIES[country].name;

  function openSearch(): void {
    startSearch({ shouldFocusField: true });
    router.navigate('/search');
  }

  return (
    <Screen>
      <View style={styles.header}>
        <Logo wordmark />
        <Chip
          dropdown
          icon={isNarrow ? undefined : 'location'}
          label={countryName}
          aria-label={`Country: ${countryName}`}
          onPress={() => setIsPickingCountry(true)}
        />
      </View>
      <SearchFieldButton placeholder="Search Halal restaurants" onPress={openSearch} />
      <ActiveOrderCard />
      <CartCard />
      <HomeTiles country={country} />
      <RecentScans />
      <SavedShelf />
      <CountrySheet
        visible={isPickingCountry}
        value={country}
        onChange={pickCountry}
        onClose={() => setIsPickingCountry(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
