import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { SheetContainer, SheetProvider } from '@/components/ui/SheetLayers';

// Each sheet has its own parent, so that `accessibilityViewIsModal` (iOS only) hides nothing.
function createLayers(...sheetTitles: string[]) {
  return (
    <>
      <SheetProvider>
        <Text>Screen</Text>
      </SheetProvider>
      {sheetTitles.map((title) => (
        <View key={title}>
          <SheetContainer>
            <Text>{title}</Text>
          </SheetContainer>
        </View>
      ))}
    </>
  );
}

const getReachableTexts = () => screen.getAllByText(/./).map(({ props }) => props.children);

test('TalkBack reaches only the top sheet', () => {
  render(createLayers('Cart', 'Confirmation'));

  expect(getReachableTexts()).toEqual(['Confirmation']);
});

test('TalkBack reaches the screen again once the last sheet has closed', () => {
  render(createLayers('Cart'));

  screen.rerender(createLayers());

  expect(getReachableTexts()).toEqual(['Screen']);
});
