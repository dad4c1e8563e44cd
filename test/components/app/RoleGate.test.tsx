import { screen } from '@testing-library/react-native';

import { RoleGate } from '@/components/app/RoleGate';
import { Text } from '@/components/ui';

import { renderComponent } from '../../support/render';
import { buildUser, STAFF_USER } from '../../support/users';

const gate = (
  <RoleGate requiredRole="staff" title="Staff">
    <Text>Review queue</Text>
  </RoleGate>
);

test('a guest is offered sign-in', async () => {
  const app = await renderComponent(gate, { routes: { 'sign-in': () => null } });
  await app.events.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(app.getPathname()).toBe('/sign-in');
});

test('another role is refused', async () => {
  await renderComponent(gate, { user: buildUser({ role: 'partner' }) });

  expect(screen.getByText("You don't have access")).toBeVisible();
  expect(screen.queryByText('Review queue')).toBeNull();
});

test('the required role sees the content', async () => {
  await renderComponent(gate, { user: STAFF_USER });

  expect(screen.getByText('Review queue')).toBeVisible();
});
