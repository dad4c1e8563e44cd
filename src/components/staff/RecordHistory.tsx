import type { ReactElement } from 'react';

import { PaginationFooter } from '@/components/app/PaginationFooter';
import { ListGroup, ListRow, ListSkeleton, Text } from '@/components/ui';
import { flattenPages } from '@/hooks/useCursorQuery';
import { useRecordHistory } from '@/hooks/useStaff';
import type { RecordReference } from '@/services/staff';
import { formatDateTime } from '@/utils/dates';
import { describeFieldChange, getAuthorLabel } from '@/utils/history';

/** Who changed a record's Halal status, certificate or role, and when. */
export function RecordHistory(record: RecordReference): ReactElement {
  const query = useRecordHistory(record);
  const entries = flattenPages(query.data);

  if (query.isPending) return <ListSkeleton count={1} />;
  return (
    <>
      {query.data && (
        <ListGroup title="History">
          {entries.length === 0 && <ListRow title="No changes recorded yet" />}
          {entries.map((entry) => (
            <ListRow
              key={entry.id}
              strong
              title={formatDateTime(entry.createdAt)}
              subtitle={getAuthorLabel(entry)}
            >
              {entry.changes.map((change) => (
                <Text key={change.field} variant="caption">
                  {describeFieldChange(change)}
                </Text>
              ))}
            </ListRow>
          ))}
        </ListGroup>
      )}
      <PaginationFooter query={query} label="Show older changes" />
    </>
  );
}
