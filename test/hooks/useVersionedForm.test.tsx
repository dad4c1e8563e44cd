import { zodResolver } from '@hookform/resolvers/zod';
import { screen } from '@testing-library/react-native';
import { z } from 'zod';

import { StaleEditBanner } from '@/components/staff/StaleEditBanner';
import { Button, FormTextField, Text } from '@/components/ui';
import { useVersionedForm } from '@/hooks/useVersionedForm';
import { ApiError } from '@/services/api/errors';

import { renderComponent } from '../support/render';

const schema = z.object({ name: z.string(), city: z.string() });
const staleEditError = new ApiError({ status: 409, code: 'stale_edit', message: '', detail: '' });

function Editor({ save }) {
  const { form, submit, saveError } = useVersionedForm({
    resolver: zodResolver(schema),
    initial: { values: { name: 'Satay', city: 'Bedok' }, version: 1 },
    fetchLatest: async () => ({ values: { name: 'Their name', city: 'Bugis' }, version: 2 }),
    save,
    onSaved: () => {},
  });
  return (
    <>
      <FormTextField control={form.control} name="name" label="Name" />
      <FormTextField control={form.control} name="city" label="City" />
      <StaleEditBanner error={saveError} />
      {form.formState.isDirty && <Text>Unsaved</Text>}
      <Button label="Save" onPress={submit} />
    </>
  );
}

async function saveIntoConflict() {
  const save = jest.fn().mockRejectedValueOnce(staleEditError);
  const app = await renderComponent(<Editor save={save} />);
  await app.events.type(screen.getByLabelText('Name'), ' Bara');
  await app.events.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Someone else changed this while you were editing.');
  return { app, save };
}

test('a conflict keeps the typed fields and loads the others', async () => {
  await saveIntoConflict();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Satay Bara');
  expect(screen.getByLabelText('City')).toHaveDisplayValue('Bugis');
});

test('the form still counts as changed after a conflict', async () => {
  await saveIntoConflict();

  expect(screen.getByText('Unsaved')).toBeVisible();
});

test('saving after a conflict sends the latest version', async () => {
  const { app, save } = await saveIntoConflict();

  await app.events.press(screen.getByRole('button', { name: 'Save' }));

  expect(save).toHaveBeenLastCalledWith({ name: 'Satay Bara', city: 'Bugis' }, 2);
});
