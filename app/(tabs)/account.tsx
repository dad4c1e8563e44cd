import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DefaultCountryRow } from '@/components/account/DefaultCountryRow';
import { ProfileCard } from '@/components/account/ProfileCard';
import { SignOutRow } from '@/components/account/SignOutRow';
import { LinkGroup, type ScreenLink } from '@/components/app/LinkGroup';
import { Card, ListGroup, ListRow, Screen, StateView, Text } from '@/components/ui';
import { useCurrentUser, type User } from '@/stores/sessionStore';

const ROLE_LINKS: Partial<Record<User['role'], ScreenLink>> = {
  partner: {
    title: 'Partner console',
    subtitle: 'Orders, menu and hours',
    icon: 'storefront-outline',
    href: '/partner',
  },
  staff: {
    title: 'Staff tools',
    subtitle: 'Reviews, registrations and the directory',
    icon: 'briefcase-outline',
    href: '/staff',
  },
};

const ACCOUNT_LINKS: ScreenLink[] = [
  { title: 'Orders', icon: 'receipt-outline', href: '/orders' },
  { title: 'Registrations', icon: 'ribbon-outline', href: '/registrations' },
  { title: 'Contributions', icon: 'camera-outline', href: '/contributions' },
];

const DEVICE_LINKS: ScreenLink[] = [
  { title: 'Saved restaurants', icon: 'bookmark-outline', href: '/saved' },
  { title: 'Scan history', icon: 'barcode-outline', href: '/scans' },
];

const ABOUT_LINKS: ScreenLink[] = [
  { title: 'Privacy', icon: 'lock-closed-outline', href: '/privacy' },
  { title: 'Licences', icon: 'document-text-outline', href: '/licences' },
];

export default function AccountRoute(): ReactElement {
  const user = useCurrentUser();
  const roleLink = user && ROLE_LINKS[user.role];

  return (
    <Screen>
      <Text variant="title">Account</Text>
      {user ? (
        <ProfileCard user={user} />
      ) : (
        <Card raised>
          <StateView
            compact
            kind="signInRequired"
            title="Do more with an account"
            message="Pre-order food, add products, and register for Qurban, Aqiqah or Nazar."
            action={{ label: 'Sign in or sign up', onPress: () => router.push('/sign-in') }}
          />
        </Card>
      )}
      {roleLink && <LinkGroup links={[roleLink]} />}
      <LinkGroup
        title="Your activity"
        links={user ? [...ACCOUNT_LINKS, ...DEVICE_LINKS] : DEVICE_LINKS}
      />
      {user && (
        <ListGroup title="Settings">
          <DefaultCountryRow user={user} />
          <SignOutRow />
          <ListRow
            destructive
            icon="trash-outline"
            title="Delete account"
            onPress={() => router.push('/delete-account')}
          />
        </ListGroup>
      )}
      <LinkGroup title="About" links={ABOUT_LINKS} />
    </Screen>
  );
}
