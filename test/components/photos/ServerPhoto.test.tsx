import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { ServerPhoto } from '@/components/photos/ServerPhoto';
import { resolveApiUrl } from '@/services/api/apiUrl';

import { renderComponent } from '../../support/render';
import { buildUser, TEST_TOKEN } from '../../support/users';

const getImage = () => screen.UNSAFE_getByType(Image);

function renderPhoto(url: string, isPrivate: boolean) {
  return renderComponent(<ServerPhoto url={url} isPrivate={isPrivate} label="Proof" />, {
    user: buildUser(),
  });
}

test('loads a private photo with the token and keeps it off the disk', async () => {
  await renderPhoto('/media/a.jpg', true);

  expect(getImage().props).toMatchObject({
    source: {
      uri: resolveApiUrl('/media/a.jpg'),
      headers: { Authorization: `Bearer ${TEST_TOKEN}` },
    },
    cachePolicy: 'memory',
  });
});

test('loads a public photo without the token', async () => {
  await renderPhoto('/media/a.jpg', false);

  expect(getImage().props.source).toEqual({ uri: resolveApiUrl('/media/a.jpg') });
});

test('never sends the token with an absolute URL', async () => {
  await renderPhoto('https://example.test/a.jpg', true);

  expect(getImage().props.source).toEqual({ uri: 'https://example.test/a.jpg' });
});

test('shows a failed load, and retries after reconnecting', async () => {
  const { setOnline } = await renderPhoto('/media/a.jpg', true);
  await setOnline(false);

  fireEvent(getImage(), 'error', { nativeEvent: { error: 'Offline' } });
  expect(screen.getByText("Photo didn't load")).toBeOnTheScreen();

  await setOnline(true);
  expect(screen.getByLabelText('Proof')).toBeOnTheScreen();
});
