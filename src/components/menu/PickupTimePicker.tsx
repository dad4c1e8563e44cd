import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ErrorBanner } from '@/components/app/ErrorBanner';
import { Banner, Chip, ChipRow, Skeleton, Text } from '@/components/ui';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PickupSlots } from '@/services/menus';
import { MIN_TOUCH_SIZE, RADII } from '@/theme';
import { formatTime } from '@/utils/dates';

interface PickupTimePickerProps {
  query: UseQueryResult<PickupSlots>;
  /** Null selects the earliest slot. */
  value: string | null;
  onChange: (pickupAt: string) => void;
  /** Lays the slots out in columns instead of scrolling. */
  wrap?: boolean;
}

/** The slots on offer as chips, or why there are none. */
export function PickupTimePicker({
  query,
  value,
  onChange,
  wrap,
}: PickupTimePickerProps): ReactElement {
  const isOnline = useIsOnline();
  // Two or three equal columns, less the gaps between them.
  const columnWidth = useIsNarrowLayout() ? '48%' : '31.5%';

  if (!isOnline) return <Text tone="secondary">Connect to see pickup times.</Text>;
  if (!query.data) {
    if (!query.isError) return <Skeleton height={MIN_TOUCH_SIZE} radius={RADII.pill} />;
    return <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />;
  }

  const { slots, utcOffsetMinutes } = query.data;
  if (slots.length === 0) {
    return (
      <Banner
        tone="warning"
        icon="time"
        title="No pickup times in the next 3 hours."
        message="Come back closer to opening time. We'll keep your cart."
      />
    );
  }

  return (
    <>
      {value !== null && !slots.includes(value) && (
        <Banner
          tone="warning"
          icon="time"
          title="Pick another time."
          message={`${formatTime(value, utcOffsetMinutes)} is no longer available.`}
        />
      )}
      <ChipRow wrap={wrap}>
        {slots.map((slot) => (
          <View key={slot} style={wrap && { minWidth: columnWidth }}>
            <Chip
              role="radio"
              label={formatTime(slot, utcOffsetMinutes)}
              selected={slot === (value ?? slots[0])}
              onPress={() => onChange(slot)}
            />
          </View>
        ))}
      </ChipRow>
    </>
  );
}
