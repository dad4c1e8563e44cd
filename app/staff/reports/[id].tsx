import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/app/QueryBoundary';
import { RoleGate } from '@/components/app/RoleGate';
import { ReportDetail } from '@/components/reports/ReportDetail';
import { ListSkeleton } from '@/components/ui';
import { useReport } from '@/hooks/useReports';

const TITLE = 'Report';

export default function StaffReportRoute(): ReactElement {
  return (
    <RoleGate requiredRole="staff" title={TITLE}>
      <ReportLoader />
    </RoleGate>
  );
}

function ReportLoader(): ReactElement {
  const query = useReport(useLocalSearchParams<{ id: string }>().id);

  return (
    <QueryBoundary query={query} screenTitle={TITLE} skeleton={<ListSkeleton count={2} />}>
      {(report) => <ReportDetail title={TITLE} report={report} query={query} />}
    </QueryBoundary>
  );
}
