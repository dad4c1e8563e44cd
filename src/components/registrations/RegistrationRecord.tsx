import type { ReactElement } from 'react';

import { ListGroup, ListRow, SectionHeader, Timeline } from '@/components/ui';
import type { Registration } from '@/services/registrations';
import { formatDateTime, formatDateTimePhrase } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { buildRegistrationTimeline, formatShares, getEventTime } from '@/utils/registrations';

interface RegistrationRecordProps {
  registration: Registration;
}

/** The timeline, the agreements and the receipt, as both the registrant and staff see them. */
export function RegistrationRecord({ registration }: RegistrationRecordProps): ReactElement {
  const { intentionNote, consentBandung, wakalahAgreedAt, unitPriceCents, totalCents } =
    registration;
  const paidAt = getEventTime(registration, 'paid');

  return (
    <>
      <SectionHeader title="Progress" />
      <Timeline steps={buildRegistrationTimeline(registration)} />
      <ListGroup title="Details">
        {intentionNote ? <ListRow title="Intention" subtitle={intentionNote} /> : null}
        <ListRow
          title="Akad wakalah"
          subtitle={`The farm was appointed as agent ${formatDateTimePhrase(wakalahAgreedAt)}`}
        />
        <ListRow
          title="Distribution in Bandung"
          subtitle={consentBandung ? 'Agreed' : 'No consent given'}
        />
      </ListGroup>
      <ListGroup title={paidAt ? 'Receipt' : 'Price'}>
        <ListRow title={formatShares(registration)} value={`${formatMoney(unitPriceCents)} each`} />
        <ListRow
          strong
          title={paidAt ? 'Total paid' : 'Total'}
          subtitle={paidAt && formatDateTime(paidAt)}
          value={formatMoney(totalCents)}
        />
      </ListGroup>
    </>
  );
}
