import { render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { CodeField } from '@/components/ui';

const onComplete = jest.fn();

function ControlledCodeField() {
  const [code, setCode] = useState('');
  return <CodeField label="Code" value={code} onChangeText={setCode} onComplete={onComplete} />;
}

beforeEach(() => {
  render(<ControlledCodeField />);
});

test.each(['048 213', 'Your code is 048213.', '０４８２１３'])(
  'extracts the digits from pasted "%s"',
  async (text) => {
    await userEvent.paste(screen.getByLabelText('Code'), text);

    expect(onComplete).toHaveBeenCalledWith('048213');
  }
);

test('discards characters that are not digits', async () => {
  await userEvent.type(screen.getByLabelText('Code'), '1a2');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('12');
});

test('completes once when more than six digits are typed', async () => {
  await userEvent.type(screen.getByLabelText('Code'), '1234567');

  expect(onComplete.mock.calls).toEqual([['123456']]);
});
