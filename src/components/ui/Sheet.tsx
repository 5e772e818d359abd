import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/hooks/useServices';
import { CARD_RADIUS, GUTTER, SECTION_GAP } from '@/theme/metrics';
import { ThemeScope, useTheme } from '@/theme/ThemeScope';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useShowToast } from './ToastHost';

type SheetMethods = ReturnType<typeof useBottomSheet>;

interface SheetProps {
  title: string;
  /** Called when the member dismisses the sheet. The parent then stops rendering it. */
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is rendered. Forms with text get a screen instead. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { colors, scheme, accent } = useTheme();
  const { operatingSystem } = useServices();
  const showToast = useShowToast();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const sheetRef = useRef<SheetMethods>(null);
  const dismissSheet = () => modalRef.current?.dismiss();

  useEffect(() => {
    Keyboard.dismiss();
    // An earlier toast would cover the sheet's buttons.
    showToast(null);
    modalRef.current?.present();
    return operatingSystem.subscribeToBackButton(() => modalRef.current?.dismiss());
  }, [operatingSystem, showToast]);

  return (
    <BottomSheetModal
      ref={modalRef}
      // The library also reports the closing animation that follows an unmount.
      onDismiss={() => modalRef.current && onClose()}
      // A modal that unmounts before its first layout still opens its sheet, which nothing would close.
      onChange={(index) => index === 0 && !modalRef.current && sheetRef.current?.forceClose()}
      stackBehavior="push"
      accessible={false}
      topInset={insets.top + SECTION_GAP}
      backdropComponent={Backdrop}
      backgroundStyle={[styles.background, { backgroundColor: colors.background }]}
      handleIndicatorStyle={{ backgroundColor: colors.foregroundSubtle, opacity: 0.4, width: 40 }}
    >
      <SheetMethodsHandle ref={sheetRef} />
      <BottomSheetScrollView>
        {/* The library renders this at the root, outside the screen's theme. */}
        <ThemeScope scheme={scheme} accent={accent}>
          <Column
            role="dialog"
            aria-label={title}
            aria-modal
            onAccessibilityEscape={dismissSheet}
            gap={SECTION_GAP}
            style={{ paddingHorizontal: GUTTER, paddingBottom: insets.bottom + SECTION_GAP }}
          >
            <Row style={styles.header}>
              <Text variant="cardTitle" role="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon="close"
                label="Close"
                color="foregroundSubtle"
                onPress={dismissSheet}
              />
            </Row>
            {children}
          </Column>
        </ThemeScope>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Renders in the library's portal, so `ref` stays set after the modal has unmounted. */
function SheetMethodsHandle({ ref }: { ref: Ref<SheetMethods> }) {
  const methods = useBottomSheet();
  useImperativeHandle(ref, () => methods, [methods]);
  return null;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

const styles = StyleSheet.create({
  background: { borderRadius: CARD_RADIUS, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: { marginRight: -12, marginBottom: -8 },
  // The padding keeps a title that wraps as far from the content as one that does not.
  title: { flex: 1, minWidth: 0, paddingVertical: 8 },
});
