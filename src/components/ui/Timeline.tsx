import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, OUTLINE, RADII, SPACING, TONES } from '@/theme';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

export interface TimelineStep {
  title: string;
  /** `current` is in progress; `failed` ends the sequence early (rejected, cancelled). */
  status: 'complete' | 'current' | 'pending' | 'failed';
  /** Formatted time or date. */
  time?: string;
  description?: string;
}

interface TimelineProps {
  steps: readonly TimelineStep[];
}

const STATUS_LABELS: Record<TimelineStep['status'], string> = {
  complete: 'done',
  current: 'in progress',
  pending: 'not yet',
  failed: 'stopped',
};

/** A card that lists the steps of a process, with the time of each. */
export function Timeline({ steps }: TimelineProps): ReactElement {
  return (
    <Card>
      <View role="list">
        {steps.map((step, index) => (
          <TimelineRow key={index} step={step} isLast={index === steps.length - 1} />
        ))}
      </View>
    </Card>
  );
}

function TimelineRow({ step, isLast }: { step: TimelineStep; isLast: boolean }): ReactElement {
  const { title, status, time, description } = step;
  const isPending = status === 'pending';

  return (
    <View
      accessible
      role="listitem"
      aria-label={[title, STATUS_LABELS[status], time, description].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <View style={styles.track}>
        <View style={[styles.marker, !isPending && styles[status]]}>
          {status === 'complete' && <Icon name="checkmark" size={16} tone="inverse" />}
          {status === 'failed' && <Icon name="close" size={16} tone="inverse" />}
          {status === 'current' && <Icon name="ellipse" size={14} />}
        </View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.body, !isLast && styles.spacedBody]}>
        <View style={styles.heading}>
          <Text
            variant={isPending ? 'body' : 'bodyStrong'}
            tone={isPending ? 'secondary' : 'default'}
          >
            {title}
          </Text>
          {time ? (
            <Text variant="caption" tone="secondary">
              {time}
            </Text>
          ) : null}
        </View>
        {description ? (
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  track: { alignItems: 'center' },
  marker: {
    ...OUTLINE,
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderRadius: RADII.pill,
  },
  complete: { backgroundColor: COLORS.primary },
  current: { borderWidth: 2 },
  failed: { borderColor: TONES.danger.foreground, backgroundColor: TONES.danger.foreground },
  connector: { flex: 1, width: 1, backgroundColor: COLORS.outline },
  body: { flex: 1, paddingTop: 3 },
  spacedBody: { paddingBottom: SPACING.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
