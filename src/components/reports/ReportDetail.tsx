import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ErrorBanner } from '@/components/app/ErrorBanner';
import { StaleDataBanner } from '@/components/app/StaleDataBanner';
import { ListingCard } from '@/components/reports/ListingCard';
import {
  Banner,
  Button,
  ButtonRow,
  Card,
  ConfirmationDialog,
  Screen,
  SectionHeader,
  showConfirmationToast,
  Text,
} from '@/components/ui';
import { useCloseReport } from '@/hooks/useReports';
import { REPORT_REASON_LABELS } from '@/schemas/report';
import type { Report, ReportDecision } from '@/services/reports';
import { formatDateTime, formatDateTimePhrase } from '@/utils/dates';

interface ReportDetailProps {
  title: string;
  report: Report;
  query: UseQueryResult<Report>;
}

export function ReportDetail({ title, report, query }: ReportDetailProps): ReactElement {
  const { id, reason, message, state, createdAt, closedAt } = report;
  const { mutate: closeReport, error, isPending, variables: decision } = useCloseReport(id);
  const [isDismissalOpen, setIsDismissalOpen] = useState(false);

  function submitDecision(newDecision: ReportDecision): void {
    setIsDismissalOpen(false);
    closeReport(newDecision, {
      onSuccess: () => {
        showConfirmationToast(newDecision === 'resolve' ? 'Report resolved' : 'Report dismissed');
        router.dismissTo('/staff/reports');
      },
    });
  }

  const actions = (
    <ButtonRow>
      <Button
        variant="secondary"
        label="Dismiss"
        disabled={isPending}
        loading={isPending && decision === 'dismiss'}
        onPress={() => setIsDismissalOpen(true)}
      />
      <Button
        label="Resolve"
        disabled={isPending}
        loading={isPending && decision === 'resolve'}
        onPress={() => submitDecision('resolve')}
      />
    </ButtonRow>
  );

  return (
    <Screen
      title={title}
      onRefresh={query.refetch}
      footer={
        (state === 'open' || error) && (
          <>
            <ErrorBanner error={error} />
            {state === 'open' && actions}
          </>
        )
      }
    >
      <StaleDataBanner query={query} />
      {closedAt && (
        <Banner
          tone={state === 'resolved' ? 'success' : 'neutral'}
          title={state === 'resolved' ? 'Resolved' : 'Dismissed'}
          message={`${formatDateTimePhrase(closedAt)}.`}
        />
      )}
      <Card raised>
        <Text variant="heading">{REPORT_REASON_LABELS[reason]}</Text>
        <Text selectable tone={message ? 'default' : 'secondary'}>
          {message ? `“${message}”` : 'The reporter gave no details.'}
        </Text>
        <Text variant="caption" tone="secondary">
          {formatDateTime(createdAt)}
        </Text>
      </Card>
      <SectionHeader title="The listing now" />
      <ListingCard report={report} />
      <ConfirmationDialog
        visible={isDismissalOpen}
        title="Dismiss this report?"
        message="Dismiss it if the listing needs no change. It can't be reopened."
        confirmLabel="Dismiss report"
        onConfirm={() => submitDecision('dismiss')}
        onCancel={() => setIsDismissalOpen(false)}
      />
    </Screen>
  );
}
