import { zodResolver } from '@hookform/resolvers/zod';
import { render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormTextField } from '@/components/ui';

const schema = z.object({ name: z.string().min(1, 'Enter a name') });
const onSubmit = jest.fn();

function NameForm() {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '' },
  });
  return (
    <>
      <FormTextField control={control} name="name" label="Name" hint="As on your receipt" />
      <Button label="Save" onPress={handleSubmit((values) => onSubmit(values))} />
    </>
  );
}

test('submits the typed value', async () => {
  render(<NameForm />);

  await userEvent.type(screen.getByLabelText('Name'), 'Aminah');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onSubmit).toHaveBeenCalledWith({ name: 'Aminah' });
});

test('replaces the hint with the validation error', async () => {
  render(<NameForm />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name');
  expect(screen.queryByText('As on your receipt')).not.toBeOnTheScreen();
});
