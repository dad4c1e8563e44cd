import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, useId, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { create } from 'zustand';

/** The ids of the presented sheets, bottom first. */
const useSheetStack = create<{ ids: string[] }>()(() => ({ ids: [] }));

/** Android has no modal views, so each layer under the top sheet hides itself from TalkBack. */
function useLayerImportance(sheetId?: string): ViewProps['importantForAccessibility'] {
  const isTopLayer = useSheetStack(({ ids }) => ids.at(-1) === sheetId);
  return isTopLayer ? 'auto' : 'no-hide-descendants';
}

/** Presents every Sheet above `children`. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const importance = useLayerImportance();

  return (
    <BottomSheetModalProvider>
      {/* A view that is flattened and restored would detach the native navigator each time. */}
      <View collapsable={false} importantForAccessibility={importance} style={styles.app}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

/** Confines screen readers to its sheet. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  const sheetId = useId();
  const importance = useLayerImportance(sheetId);

  useEffect(() => {
    useSheetStack.setState(({ ids }) => ({ ids: [...ids, sheetId] }));
    return () => useSheetStack.setState(({ ids }) => ({ ids: ids.filter((id) => id !== sheetId) }));
  }, [sheetId]);

  return (
    <View
      collapsable={false}
      accessibilityViewIsModal
      importantForAccessibility={importance}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  container: { pointerEvents: 'box-none' },
});
