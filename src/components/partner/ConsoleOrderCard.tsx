import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OrderStateBadge } from '@/components/orders/OrderStateBadge';
import { Badge, Button, ButtonRow, Card, Text } from '@/components/ui';
import type { OrderAction, PartnerOrder } from '@/services/partnerOrders';
import { SPACING } from '@/theme';
import { formatDateTimePhrase, formatTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { describeOrderEnding } from '@/utils/orderEnding';

import { AcceptCountdown } from './AcceptCountdown';

type ActionType = OrderAction['type'];

interface ConsoleOrderCardProps {
  order: PartnerOrder;
  /** The server's clock minus the device's. The countdown is hidden until it is known. */
  clockOffsetMs?: number;
  isPending: boolean;
  onAction: (type: ActionType, order: PartnerOrder) => void;
}

/** The last action of each state is the primary one. */
const STATE_ACTIONS: Partial<Record<PartnerOrder['state'], readonly ActionType[]>> = {
  paid: ['reject', 'accept'],
  accepted: ['cancel', 'ready'],
  ready: ['collect'],
};

const ACTION_LABELS: Record<ActionType, string> = {
  reject: 'Reject',
  accept: 'Accept',
  cancel: 'Cancel',
  ready: 'Mark ready',
  collect: 'Enter pickup code',
};

function formatPickup({ pickupAt, utcOffsetMinutes }: PartnerOrder): string {
  const isToday = moment(pickupAt).utcOffset(utcOffsetMinutes).isSame(moment(), 'day');
  return isToday
    ? `Pickup ${formatTime(pickupAt, utcOffsetMinutes)}`
    : `Pickup ${formatDateTimePhrase(pickupAt, utcOffsetMinutes)}`;
}

export function ConsoleOrderCard({
  order,
  clockOffsetMs,
  isPending,
  onAction,
}: ConsoleOrderCardProps): ReactElement {
  const title = `Order ${order.number}`;
  const actionTypes = STATE_ACTIONS[order.state];
  const ending = describeOrderEnding(order);

  function renderBadge(): ReactElement | null {
    if (order.isOverdue) return <Badge tone="danger" icon="alert-circle" label="Overdue" />;
    if (order.state !== 'paid') return <OrderStateBadge state={order.state} />;
    if (!order.acceptBy || clockOffsetMs === undefined) return null;
    return <AcceptCountdown acceptBy={order.acceptBy} clockOffsetMs={clockOffsetMs} />;
  }

  function renderButton(type: ActionType): ReactElement {
    const isPrimary = type === actionTypes?.at(-1);
    return (
      <Button
        key={type}
        variant={isPrimary ? 'primary' : 'secondary'}
        label={ACTION_LABELS[type]}
        loading={isPrimary && isPending}
        disabled={!isPrimary && isPending}
        onPress={() => onAction(type, order)}
      />
    );
  }

  return (
    <Card aria-label={title}>
      <View style={styles.heading}>
        <Text variant="heading">{title}</Text>
        {renderBadge()}
      </View>
      <Text variant="caption" tone="secondary">
        <Text variant="captionStrong" tone="default">
          {formatPickup(order)}
        </Text>
        {` · ${formatMoney(order.totalCents)}`}
        {order.customerName ? ` · ${order.customerName}` : null}
      </Text>
      <View style={styles.lines}>
        {order.items.map(({ qty, name, note }, index) => (
          <View key={index}>
            <Text>
              <Text variant="bodyStrong">{qty} ×</Text> {name}
            </Text>
            {note ? (
              <Text variant="captionStrong" tone="warning">
                Note: {note}
              </Text>
            ) : null}
          </View>
        ))}
      </View>
      {order.isOverdue && (
        <Text variant="caption" tone="danger">
          Still not collected 2 hours after its pickup time.
        </Text>
      )}
      {ending && (
        <Text variant="caption" tone="secondary">
          {ending}
        </Text>
      )}
      {actionTypes && <ButtonRow>{actionTypes.map(renderButton)}</ButtonRow>}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  lines: { gap: SPACING.xs, marginBottom: SPACING.xs },
});
