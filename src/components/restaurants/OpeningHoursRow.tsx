import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OpenStateText } from '@/components/restaurants/OpenStateText';
import { ListRow, Text } from '@/components/ui';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Restaurant } from '@/services/restaurants';
import { SPACING } from '@/theme';
import { formatTime } from '@/utils/dates';
import { formatDailyHours, getWeekday, WEEKDAY_NAMES, WEEKDAYS } from '@/utils/hours';

interface OpeningHoursRowProps {
  restaurant: Restaurant;
  now: number;
}

/** The open state, which expands to the week's hours in the restaurant's zone. */
export function OpeningHoursRow({ restaurant, now }: OpeningHoursRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  // Beside the day, an enlarged time would not fit.
  const isLargeText = useIsLargeText();
  const { hours, utcOffsetMinutes } = restaurant;
  const title = <OpenStateText restaurant={restaurant} large />;
  if (!hours) return <ListRow icon="time-outline" title={title} />;

  const today = getWeekday(now, utcOffsetMinutes);
  const isInOtherZone = moment(now).utcOffset() !== utcOffsetMinutes;

  return (
    <>
      <ListRow
        icon="time-outline"
        title={title}
        subtitle={isInOtherZone ? `It is ${formatTime(now, utcOffsetMinutes)} there` : undefined}
        expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.week}>
          {WEEKDAYS.map((weekday) => {
            const variant = weekday === today ? 'captionStrong' : 'caption';
            const tone = weekday === today ? 'default' : 'secondary';
            return (
              <View key={weekday} accessible style={!isLargeText && styles.day}>
                <Text variant={variant} tone={tone}>
                  {WEEKDAY_NAMES[weekday]}
                </Text>
                <Text variant={variant} tone={tone} style={!isLargeText && styles.intervals}>
                  {formatDailyHours(hours[weekday], '\n')}
                </Text>
              </View>
            );
          })}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The left padding aligns the days with the row's title.
  week: {
    gap: SPACING.sm,
    paddingLeft: SPACING.xxxl,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  day: { flexDirection: 'row', gap: SPACING.md },
  intervals: { flex: 1, textAlign: 'right' },
});
