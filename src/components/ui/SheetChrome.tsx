import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/theme';

type SheetBackdropProps = BottomSheetBackdropProps &
  Pick<ComponentProps<typeof BottomSheetBackdrop>, 'pressBehavior'>;

/** Confines VoiceOver to the sheet. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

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
  container: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: COLORS.overlay },
});
