import { useState, type ReactElement } from 'react';

import { PaginatedList } from '@/components/app/PaginatedList';
import { RoleGate } from '@/components/app/RoleGate';
import { ReportCard } from '@/components/reports/ReportCard';
import { Screen, StateView, UnderlineTabs } from '@/components/ui';
import { useReports } from '@/hooks/useReports';
import type { ReportState } from '@/services/reports';

const TITLE = 'Reports';

const STATE_TABS: { value: ReportState; label: string }[] = [
  { value: 'open', label: 'Open' },
  { value: 'resolved', label: 'Resolved' },
  { value: 'dismissed', label: 'Dismissed' },
];

const EMPTY_STATES: Record<ReportState, { title: string; message: string }> = {
  open: {
    title: 'No open reports',
    message: 'Errors that people find in restaurants and products appear here.',
  },
  resolved: { title: 'No resolved reports', message: 'Reports that you resolve are kept here.' },
  dismissed: { title: 'No dismissed reports', message: 'Reports that you dismiss are kept here.' },
};

export default function StaffReportsRoute(): ReactElement {
  return (
    <RoleGate requiredRole="staff" title={TITLE}>
      <ReportList />
    </RoleGate>
  );
}

function ReportList(): ReactElement {
  const [state, setState] = useState<ReportState>('open');
  const query = useReports(state);

  return (
    <Screen title={TITLE} scrollable={false} padded={false}>
      <PaginatedList
        query={query}
        keyExtractor={(report) => report.id}
        renderItem={({ item }) => <ReportCard report={item} />}
        header={<UnderlineTabs options={STATE_TABS} value={state} onChange={setState} />}
        empty={<StateView illustration="flag" tint="peach" {...EMPTY_STATES[state]} />}
      />
    </Screen>
  );
}
