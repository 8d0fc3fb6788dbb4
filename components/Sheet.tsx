import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_PADDING } from '@/constants/theme';

import { IconButton } from './IconButton';
import { themed } from './theme';
import { Typography } from './Typography';
import { useDismiss } from './useDismiss';

export const InsideSheet = createContext(false);

interface Props {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Drawn at the app's root, so the contexts around the sheet don't reach them. */
  children: ReactNode;
}

export function Sheet({ title, isOpen, onClose, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  useDismiss(isOpen, onClose);

  useEffect(() => {
    // Dismissing a sheet that isn't there stops it from ever being presented.
    if (isOpen) modal.current?.present();
    else if (isPresented.current) modal.current?.dismiss();
    isPresented.current = isOpen;
  }, [isOpen]);

  function handleDismiss() {
    isPresented.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBehavior="interactive"
      keyboardBlurBehavior="restore"
      topInset={insets.top + 24}
      animationConfigs={{ duration: 220 }}
      onDismiss={handleDismiss}
      backdropComponent={Backdrop}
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

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
      accessibilityLabel="Dismiss"
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    background: {
      backgroundColor: colors.surface,
      borderTopLeftRadius: 20,
      borderTopRightRadius: 20,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginTop: 8,
      borderRadius: 2,
      backgroundColor: colors.rule,
    },
    content: { paddingHorizontal: PAGE_PADDING, gap: 12 },
    heading: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
    title: { flex: 1 },
  }),
);
