import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AnimalTiles } from '@/components/offerings/AnimalTiles';
import { Banner, FieldError, Stepper, Text } from '@/components/ui';
import { MAX_SHARE_COUNT, type RegistrationValues } from '@/schemas/registration';
import type { Offering, ServiceType } from '@/services/offerings';
import { SPACING } from '@/theme';
import { formatMoney } from '@/utils/money';
import { ANIMALS, formatSeason, isOfferingOpen, SERVICES } from '@/utils/offerings';

interface OfferingFieldsProps {
  control: Control<RegistrationValues>;
  type: ServiceType;
  offerings: Offering[];
  /** Undefined if staff withdrew the chosen offering while the form was open. */
  selectedOffering: Offering | undefined;
}

function SeasonNotice({ offering }: { offering: Offering }): ReactElement | null {
  const season = formatSeason(offering);
  if (!season) return null;
  if (isOfferingOpen(offering)) {
    return (
      <Banner icon="calendar-outline" message={`Registration is open ${season}, Singapore time.`} />
    );
  }
  const verb = offering.seasonState === 'upcoming' ? 'will be' : 'was';
  return (
    <Banner
      tone="warning"
      icon="lock-closed"
      message={`Registration for this animal ${verb} open ${season}, Singapore time.`}
    />
  );
}

/** The animal, with its description and season, and the number of shares. */
export function OfferingFields({
  control,
  type,
  offerings,
  selectedOffering,
}: OfferingFieldsProps): ReactElement {
  const options = offerings.map((offering) => ({
    value: offering.id,
    animal: offering.animal,
    caption: `${formatMoney(offering.priceCents)}${isOfferingOpen(offering) ? '' : '\nClosed'}`,
  }));

  return (
    <>
      <Controller
        control={control}
        name="offeringId"
        render={({ field }) => (
          <AnimalTiles
            options={options}
            value={field.value}
            tint={SERVICES[type].tint}
            onChange={field.onChange}
          />
        )}
      />
      {!selectedOffering && <FieldError message="The animal you chose is no longer offered" />}
      {selectedOffering?.description ? (
        <Text variant="caption" tone="secondary">
          {selectedOffering.description}
        </Text>
      ) : null}
      {selectedOffering && <SeasonNotice offering={selectedOffering} />}
      <View style={styles.shares}>
        <View style={styles.label}>
          <Text variant="subheading">Shares</Text>
          {selectedOffering && (
            <Text variant="caption" tone="secondary">
              A share is {ANIMALS[selectedOffering.animal].share}
            </Text>
          )}
          {type === 'aqiqah' && (
            <Text variant="caption" tone="secondary">
              Usually 2 for a boy, 1 for a girl
            </Text>
          )}
        </View>
        <Controller
          control={control}
          name="shares"
          rules={{ deps: 'onBehalfOf' }}
          render={({ field }) => (
            <Stepper
              label="shares"
              min={1}
              max={MAX_SHARE_COUNT}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shares: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
