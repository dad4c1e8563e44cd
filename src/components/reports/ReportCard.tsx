import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListingBadges } from '@/components/reports/ListingBadges';
import { Card, Divider, Text } from '@/components/ui';
import { REPORT_REASON_LABELS } from '@/schemas/report';
import type { Report } from '@/services/reports';
import { formatDateTime } from '@/utils/dates';

interface ReportCardProps {
  report: Report;
}

export function ReportCard({ report }: ReportCardProps): ReactElement {
  const { id, reason, message, restaurant, product, createdAt } = report;

  return (
    <Card onPress={() => router.push(`/staff/reports/${id}`)}>
      <View>
        <Text variant="bodyStrong">{(restaurant ?? product)?.name}</Text>
        <Text variant="caption" tone="secondary">
          {restaurant ? 'Restaurant' : 'Product'} · {formatDateTime(createdAt)}
        </Text>
      </View>
      <ListingBadges report={report} />
      <Divider />
      <View>
        <Text variant="captionStrong">{REPORT_REASON_LABELS[reason]}</Text>
        {message ? (
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            “{message}”
          </Text>
        ) : null}
      </View>
    </Card>
  );
}
