import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/adapters';
import { StaleDataBanner } from '@/components/app/StaleDataBanner';
import { ProductIngredients } from '@/components/products/ProductIngredients';
import { ProductStatusCard } from '@/components/products/ProductStatusCard';
import { AddRow, Banner, Button, ButtonRow, Icon, IconButton, Screen, Text } from '@/components/ui';
import { useProductStatus } from '@/hooks/useProductStatus';
import type { Product } from '@/services/products';
import { SPACING } from '@/theme';
import { formatDateTime } from '@/utils/dates';
import { formatBrandAndBarcode, formatShareText, PRODUCT_DISCLAIMER } from '@/utils/productText';

interface ProductResultProps {
  product: Product;
  query: UseQueryResult<Product>;
  onScanAnother: () => void;
}

export function ProductResult({ product, query, onScanAnother }: ProductResultProps): ReactElement {
  const { barcode, name, brand, dataSource } = product;
  const { externalApps } = useAdapters();
  const status = useProductStatus(product);
  const [hasShareFailed, setHasShareFailed] = useState(false);
  const needsPhotos =
    status === 'unknown' || status === 'certificate_expired' || product.isIncomplete;

  async function shareProduct(): Promise<void> {
    const message = formatShareText(product, status, query.dataUpdatedAt);
    setHasShareFailed(!(await externalApps.shareText(message)));
  }

  const footer = (
    <>
      {hasShareFailed && <Banner tone="danger" message="We couldn't open sharing on this phone." />}
      {query.isFetching && !query.isFetchedAfterMount && (
        <Text variant="caption" tone="secondary" align="center">
          Saved: {formatDateTime(query.dataUpdatedAt)}. Checking for changes…
        </Text>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label="Report an error"
          onPress={() => router.push({ pathname: '/report', params: { barcode, name } })}
        />
        <Button label="Scan another" onPress={onScanAnother} />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      title="Product"
      headerRight={
        <IconButton variant="plain" icon="share-outline" label="Share" onPress={shareProduct} />
      }
      onRefresh={query.refetch}
      footer={footer}
    >
      <StaleDataBanner query={query} />
      <View>
        <Text variant="nameLarge">{name}</Text>
        <Text variant="caption" tone="secondary">
          {formatBrandAndBarcode(brand, barcode)}
        </Text>
      </View>
      <ProductStatusCard product={product} status={status} />
      <ProductIngredients product={product} />
      {needsPhotos && (
        <AddRow
          icon="camera-outline"
          label="Add photos"
          onPress={() => router.push(`/contribute?barcode=${barcode}`)}
        />
      )}
      <View style={styles.disclaimer}>
        <Icon name="information-circle-outline" size={19} tone="secondary" />
        <View style={styles.disclaimerText}>
          <Text variant="caption" tone="secondary">
            {PRODUCT_DISCLAIMER}
          </Text>
          {dataSource ? (
            <Text variant="caption" tone="secondary">
              Label details from {dataSource}
            </Text>
          ) : null}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  disclaimer: { flexDirection: 'row', gap: SPACING.sm },
  disclaimerText: { flex: 1, gap: SPACING.xs },
});
