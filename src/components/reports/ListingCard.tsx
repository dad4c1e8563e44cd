import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListingBadges } from '@/components/reports/ListingBadges';
import { Button, Card, Text } from '@/components/ui';
import type { Report } from '@/services/reports';
import { SPACING } from '@/theme';
import { COUNTRIES } from '@/utils/countries';
import { formatDate } from '@/utils/dates';

interface ListingCardProps {
  report: Report;
}

/** The reported restaurant or product as it is now, with a button that opens its editor. */
export function ListingCard({ report }: ListingCardProps): ReactElement {
  const { restaurant, product } = report;
  const details = restaurant
    ? [restaurant.address, restaurant.city, COUNTRIES[restaurant.country].name]
    : [product?.brand, product?.barcode];

  function openEditor(): void {
    if (restaurant) router.push(`/staff/restaurants/${restaurant.id}/edit`);
    if (product) router.push(`/staff/products/${product.barcode}`);
  }

  return (
    <Card aria-label="Listing">
      <View>
        <Text variant="name">{(restaurant ?? product)?.name}</Text>
        <Text variant="caption" tone="secondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <ListingBadges report={report} />
      {restaurant?.certifier ? (
        <Text variant="caption" tone="secondary">
          {restaurant.certifier}
          {restaurant.certExpiry && ` · valid until ${formatDate(restaurant.certExpiry)}`}
        </Text>
      ) : null}
      <Button
        variant="secondary"
        icon="create-outline"
        label={restaurant ? 'Edit restaurant' : 'Edit product'}
        onPress={openEditor}
        style={styles.button}
      />
      {/* Archiving and verifying are on the record, not in the form. */}
      {restaurant && (
        <Button
          variant="link"
          label="View record"
          onPress={() => router.push(`/staff/restaurants/${restaurant.id}`)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.xs },
});
