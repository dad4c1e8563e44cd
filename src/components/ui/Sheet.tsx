import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { createStore } from 'zustand';

import { SheetBackdrop, StaticSheetBackdrop } from './SheetBackdrop';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { SheetContainer } from './SheetLayers';
import { useIsScreenFocused } from './useIsScreenFocused';

interface SheetProps extends SheetContentProps {
  visible: boolean;
}

interface PresentedSheetProps extends SheetContentProps {
  onSwipeDismiss: () => void;
}

const ANIMATION_CONFIG = { duration: 220 };
// Larger than a ScrollView's own threshold, so content that overflows scrolls instead of closing.
const SWIPE_ACTIVATION_OFFSET = 24;

/**
 * A floating modal sheet, hidden while another screen covers its own. Its children render in a
 * portal at the root, so they cannot read the screen's contexts (FormProvider, route parameters).
 */
export function Sheet({ visible, ...contentProps }: SheetProps): ReactElement | null {
  const isScreenFocused = useIsScreenFocused();
  // A new key presents the sheet again if `onClose` leaves `visible` true after a swipe.
  const [swipeCount, setSwipeCount] = useState(0);
  if (!visible || !isScreenFocused) return null;

  function handleSwipeDismiss(): void {
    setSwipeCount((count) => count + 1);
    contentProps.onClose();
  }

  return <PresentedSheet key={swipeCount} {...contentProps} onSwipeDismiss={handleSwipeDismiss} />;
}

function PresentedSheet({ onSwipeDismiss, ...contentProps }: PresentedSheetProps): ReactElement {
  const { onClose, dismissible = true } = contentProps;
  const modalRef = useRef<BottomSheetModal>(null);
  // The portal outlives this component during the closing animation and receives no more props.
  const [closingStore] = useState(() => createStore<boolean>(() => false));

  const handleBackPress = useEffectEvent(() => {
    if (dismissible) onClose();
    return true;
  });

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => {
      subscription.remove();
      closingStore.setState(true);
      modal?.dismiss();
    };
  }, [closingStore]);

  return (
    <BottomSheetModal
      ref={modalRef}
      detached
      stackBehavior="push"
      animationConfigs={ANIMATION_CONFIG}
      enablePanDownToClose={dismissible}
      activeOffsetY={SWIPE_ACTIVATION_OFFSET}
      enableOverDrag={false}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      containerComponent={SheetContainer}
      backgroundComponent={null}
      handleComponent={null}
      backdropComponent={dismissible ? SheetBackdrop : StaticSheetBackdrop}
      onDismiss={() => {
        if (!closingStore.getState()) onSwipeDismiss();
      }}
    >
      <SheetContent {...contentProps} closingStore={closingStore} />
    </BottomSheetModal>
  );
}
