import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { PhotoField } from '@/components/photos/PhotoField';
import { PhotoStrip } from '@/components/photos/PhotoStrip';

import { advanceTime, renderComponent } from '../../support/render';

const PHOTOS = [
  { url: 'file:///front.jpg', caption: 'Front' },
  { url: 'file:///ingredients.jpg', caption: 'Ingredients' },
];

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

test('limits a selection to the remaining count', async () => {
  const { events } = await renderComponent(
    <PhotoStrip photos={PHOTOS} maxCount={5} onAdd={jest.fn()} />
  );

  await events.press(getButton('Add photo'));

  expect(getButton('Gallery, Choose up to 3')).toBeOnTheScreen();
});

test('hides the add tile at the maximum count', async () => {
  await renderComponent(<PhotoStrip photos={PHOTOS} maxCount={2} onAdd={jest.fn()} />);

  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

test.each([
  ['onRemove', 'Remove Photo 2, Ingredients'],
  ['onCaptionPress', 'Change label of Photo 2, Ingredients'],
])("%s receives the photo's index", async (propName, buttonName) => {
  const handler = jest.fn();
  const { events } = await renderComponent(
    <PhotoStrip photos={PHOTOS} {...{ [propName]: handler }} />
  );

  await events.press(getButton(buttonName));

  expect(handler).toHaveBeenCalledWith(1);
});

test('opens the viewer at the pressed photo', async () => {
  const { events } = await renderComponent(<PhotoStrip photos={PHOTOS} />);

  await events.press(getButton('View Photo 2, Ingredients'));

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  expect(getButton('Next photo')).toBeDisabled();
});

test("the viewer's counter follows a swipe", async () => {
  const { events } = await renderComponent(<PhotoStrip photos={PHOTOS} />);
  await events.press(getButton('View Photo 2, Ingredients'));

  fireEvent.scroll(screen.UNSAFE_getByType(FlatList), { nativeEvent: { contentOffset: { x: 0 } } });

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('the viewer does not swipe while zoomed', async () => {
  const { events } = await renderComponent(<PhotoStrip photos={PHOTOS} />);
  await events.press(getButton('View Photo 1, Front'));

  await events.press(getButton('Zoom in'));

  expect(screen.UNSAFE_getByType(FlatList).props.scrollEnabled).toBe(false);
});

test('a photo field reports the one picked photo', async () => {
  const onChange = jest.fn();
  const { events } = await renderComponent(
    <PhotoField label="Photo" value={null} onChange={onChange} />
  );

  await events.press(getButton('Add photo'));
  await events.press(getButton('Gallery, Choose one'));
  await advanceTime(10);

  expect(onChange).toHaveBeenCalledWith('file:///cache/photo-1.jpg');
});
