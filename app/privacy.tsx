import type { ReactElement } from 'react';

import { ListGroup, ListRow, Screen, Text, type IconName } from '@/components/ui';

const TOPICS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'person-outline',
    title: 'Your account',
    text: 'We store your email address, name and default country, to sign you in and send receipts.',
  },
  {
    icon: 'location-outline',
    title: 'Location and searches',
    text: "They reach our server only to find restaurants, and we don't store them. Maps are drawn by Apple on iPhone and by Google on Android.",
  },
  {
    icon: 'phone-portrait-outline',
    title: 'On this phone only',
    text: 'Your scan history and saved restaurants.',
  },
  {
    icon: 'receipt-outline',
    title: 'Orders and registrations',
    text: 'The restaurant sees your order and notes. The farm receives the names and the intention that you give. We never see your card details.',
  },
  {
    icon: 'camera-outline',
    title: 'Photos',
    text: 'We remove their location data. Only you and our team can see them.',
  },
  {
    icon: 'trash-outline',
    title: 'Deleting your account',
    text: 'Do it at any time from the Account tab. Orders and registrations are kept for accounting, with nothing that identifies you.',
  },
];

export default function PrivacyRoute(): ReactElement {
  return (
    <Screen title="Privacy">
      <Text tone="secondary">
        Dulang has no ads, analytics or tracking. We keep only what the app needs.
      </Text>
      <ListGroup>
        {TOPICS.map(({ icon, title, text }) => (
          <ListRow key={title} strong icon={icon} title={title} subtitle={text} />
        ))}
      </ListGroup>
    </Screen>
  );
}
