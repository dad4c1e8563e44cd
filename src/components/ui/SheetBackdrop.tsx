import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS } from '@/theme';

type SheetBackdropProps = BottomSheetBackdropProps &
  Pick<ComponentProps<typeof BottomSheetBackdrop>, 'pressBehavior'>;

/** Dims the screen and closes the sheet when pressed. */
export function SheetBackdrop({ style, ...backdropProps }: SheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={[style, styles.backdrop]}
    />
  );
}

/** Dims the screen and ignores presses. */
export function StaticSheetBackdrop(backdropProps: BottomSheetBackdropProps): ReactElement {
  return <SheetBackdrop {...backdropProps} pressBehavior="none" />;
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: COLORS.overlay },
});
