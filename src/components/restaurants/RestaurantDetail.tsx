import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StaleDataBanner } from '@/components/app/StaleDataBanner';
import { HalalCard } from '@/components/restaurants/HalalCard';
import { OpeningHoursRow } from '@/components/restaurants/OpeningHoursRow';
import { RestaurantFacts } from '@/components/restaurants/RestaurantFacts';
import { HEADER_HEIGHT, RestaurantHeader } from '@/components/restaurants/RestaurantHeader';
import { HERO_HEIGHT, RestaurantHero } from '@/components/restaurants/RestaurantHero';
import { RestaurantMiniMap } from '@/components/restaurants/RestaurantMiniMap';
import {
  Banner,
  Button,
  ButtonRow,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  Text,
} from '@/components/ui';
import { useDirections } from '@/hooks/useDirections';
import { useNow } from '@/hooks/useNow';
import { usePosition } from '@/hooks/usePosition';
import { useRestaurantActions } from '@/hooks/useRestaurantActions';
import type { Restaurant } from '@/services/restaurants';
import { SCREEN_GUTTER, SPACING } from '@/theme';
import { getHalalStatus } from '@/utils/halalStatus';
import { formatRestaurantSummary, getDistinctLocalName } from '@/utils/restaurantSummary';

interface RestaurantDetailProps {
  restaurant: Restaurant;
  query: UseQueryResult<Restaurant>;
}

export function RestaurantDetail({ restaurant, query }: RestaurantDetailProps): ReactElement {
  const { id, name, address, phone, isArchived, acceptsPreOrders } = restaurant;
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const now = useNow();
  const { position } = usePosition();
  const { openDirections, directionsError } = useDirections();
  const actions = useRestaurantActions({ restaurant, fetchedAt: query.dataUpdatedAt });
  const status = getHalalStatus(restaurant, now);
  const localName = getDistinctLocalName(restaurant);
  const summary = formatRestaurantSummary(restaurant, position);
  const error = actions.error ?? directionsError;

  const footer = (
    <>
      {error && <Banner tone="danger" message={error} />}
      <ButtonRow>
        <Button
          variant={acceptsPreOrders ? 'secondary' : 'primary'}
          icon="navigate-outline"
          label="Directions"
          onPress={() => openDirections(restaurant)}
        />
        {acceptsPreOrders && (
          <Button
            icon="bag-handle-outline"
            label="Pre-order"
            onPress={() => router.push(`/restaurants/${id}/menu`)}
          />
        )}
      </ButtonRow>
    </>
  );

  return (
    <>
      <RestaurantHeader restaurant={restaurant} opaque={isHeroHidden}>
        {!isArchived && (
          <IconButton icon="share-outline" label="Share" onPress={actions.shareRestaurant} />
        )}
        {(!isArchived || actions.isSaved) && (
          <IconButton
            variant={actions.isSaved ? 'filled' : 'outlined'}
            icon={actions.isSaved ? 'bookmark' : 'bookmark-outline'}
            label={actions.isSaved ? 'Remove from Saved' : 'Save'}
            onPress={actions.toggleSaved}
          />
        )}
      </RestaurantHeader>
      <Screen
        edgeToEdge
        onRefresh={query.refetch}
        onScroll={(offset) => setIsHeroHidden(offset >= HERO_HEIGHT - HEADER_HEIGHT)}
        footer={!isArchived && footer}
      >
        <RestaurantHero restaurant={restaurant} />
        <View style={styles.body}>
          <View style={styles.heading}>
            <Text variant="nameLarge" selectable>
              {name}
            </Text>
            {localName && <Text selectable>{localName}</Text>}
            {summary !== '' && (
              <Text variant="caption" tone="secondary">
                {summary}
              </Text>
            )}
          </View>
          <StaleDataBanner query={query} />
          {isArchived ? (
            <Banner
              tone="danger"
              title="Permanently closed."
              message="This restaurant is no longer in our directory."
            />
          ) : (
            <>
              <HalalCard restaurant={restaurant} status={status} />
              <RestaurantFacts restaurant={restaurant} status={status} />
              <ListGroup>
                <OpeningHoursRow restaurant={restaurant} now={now} />
                {phone && (
                  <ListRow
                    icon="call-outline"
                    title={phone}
                    aria-label={`Call ${phone}`}
                    onPress={() => actions.callNumber(phone)}
                  />
                )}
                <View>
                  <ListRow icon="location-outline" title={address ?? 'Address not listed'} />
                  <RestaurantMiniMap restaurant={restaurant} status={status} />
                </View>
              </ListGroup>
            </>
          )}
          <Button
            variant="link"
            tone="secondary"
            icon="flag-outline"
            label="Report an error"
            onPress={() => router.push({ pathname: '/report', params: { restaurantId: id, name } })}
          />
        </View>
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.md },
  heading: { gap: SPACING.xs },
});
