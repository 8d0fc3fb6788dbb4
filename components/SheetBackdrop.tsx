import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Tappable } from './Tappable';
import { Toast } from './Toast';

type Props = BottomSheetBackdropProps & { toastRoom: string };

/** Dims the screen behind a sheet, closes the sheet on a tap, and holds the toast meanwhile. */
export function SheetBackdrop({ toastRoom, ...backdrop }: Props) {
  const sheet = useBottomSheet();
  const { top } = useSafeAreaInsets();
  return (
    <>
      <BottomSheetBackdrop
        {...backdrop}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.4}
        // The library's own tap would know nothing of double taps.
        pressBehavior="none"
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
      >
        <Tappable aria-label="Dismiss" style={styles.dismiss} onPress={() => sheet.close()} />
      </BottomSheetBackdrop>
      <View style={[styles.toast, { top }]}>
        <Toast room={toastRoom} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  dismiss: { flex: 1 },
  toast: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
