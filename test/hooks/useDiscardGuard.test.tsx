import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { Button } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

import { renderComponent } from '../support/render';

function Form({ isDirty }: { isDirty: boolean }) {
  const { discardDialog, allowRemoval } = useDiscardGuard(isDirty);
  const saveForm = () => {
    allowRemoval();
    router.back();
  };
  return (
    <>
      <Button label="Leave" onPress={() => router.back()} />
      <Button label="Save" onPress={saveForm} />
      {discardDialog}
    </>
  );
}

async function pressButtons(isDirty: boolean, names: string[]) {
  const app = await renderComponent(<Form isDirty={isDirty} />);
  for (const name of names) await app.events.press(screen.getByRole('button', { name }));
  return app.getPathname();
}

test('an unchanged form is left without a question', async () => {
  expect(await pressButtons(false, ['Leave'])).toBe('/');
});

test('a changed form stays open when the user keeps editing', async () => {
  expect(await pressButtons(true, ['Leave', 'Keep editing'])).not.toBe('/');
});

test('a changed form is left when the user discards it', async () => {
  expect(await pressButtons(true, ['Leave', 'Discard'])).toBe('/');
});

test('a saved form is left without a question', async () => {
  expect(await pressButtons(true, ['Save'])).toBe('/');
});
