import {
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, useCallback, useLayoutEffect, useRef } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_PADDING } from '@/constants/theme';

import { IconButton } from './IconButton';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetLayer } from './SheetLayer';
import { themed } from './theme';
import { useToastRoom } from './Toast';
import { Typography } from './Typography';
import { useDismiss } from './useDismiss';

export const InsideSheet = createContext(false);

const SLIDE = { duration: 220 };

interface Props {
  title: string;
  onClose: () => void;
  /**
   * Drawn at the app's root and a render late. The contexts around the sheet don't reach them, and
   * the text of a field belongs in their own state, or its caret jumps.
   */
  children: ReactNode;
}

/** Each opening is a new modal: the library's can't be opened again while it is closing. */
export function Sheet({ isOpen, ...sheet }: Props & { isOpen: boolean }) {
  return isOpen ? <OpenSheet {...sheet} /> : null;
}

function OpenSheet({ title, onClose, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  useDismiss(true, onClose);
  // Offered from here, because the backdrop lingers after the sheet is closed.
  const toastRoom = useToastRoom('sheet');
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <SheetBackdrop {...props} toastRoom={toastRoom} />,
    [toastRoom],
  );

  useLayoutEffect(() => {
    const opened = modal.current;
    Keyboard.dismiss();
    opened?.present();
    return () => {
      Keyboard.dismiss();
      opened?.dismiss();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBehavior="interactive"
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      // In a browser this gesture takes the touches that scroll, and the drags that select text.
      enableContentPanningGesture={Platform.OS !== 'web'}
      enableOverDrag={false}
      topInset={insets.top + 24}
      animationConfigs={SLIDE}
      // A sheet that its owner closed reports that late, when the next one may be open.
      onDismiss={() => modal.current && onClose()}
      containerComponent={SheetLayer}
      backdropComponent={renderBackdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + PAGE_PADDING }]}
        >
          <View style={styles.heading}>
            <Typography role="heading" variant="title" color="title" style={styles.title}>
              {title}
            </Typography>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <InsideSheet value>{children}</InsideSheet>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    background: {
      backgroundColor: colors.surface,
      borderTopLeftRadius: 20,
      borderTopRightRadius: 20,
    },
    handle: { alignItems: 'center', paddingVertical: 8 },
    grip: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.rule },
    content: { paddingHorizontal: PAGE_PADDING, gap: 12 },
    heading: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
    title: { flex: 1 },
  }),
);
