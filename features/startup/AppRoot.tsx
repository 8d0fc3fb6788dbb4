import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { reloadAppAsync } from 'expo';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { describeError } from '@/components/dialogs';
import { EmptyState } from '@/components/EmptyState';
import { fontFiles } from '@/components/fontFiles';
import { iconFont } from '@/components/Icon';
import { JobDialog } from '@/components/JobDialog';
import { OverlayHost } from '@/components/Overlay';
import { Screen } from '@/components/Screen';
import { TapShield } from '@/components/TapShield';

import { RootStack } from './RootStack';
import { StorageNotices } from './StorageNotices';
import { useLaunch } from './useLaunch';
import { useOfflineCopy } from './useOfflineCopy';

void SplashScreen.preventAutoHideAsync();

export function AppRoot() {
  const [areFontsLoaded, fontError] = useFonts({ ...fontFiles, ...iconFont });
  const { launch, isTakenOver, retry } = useLaunch();
  const isWaiting = launch.state === 'loading' || !(areFontsLoaded || fontError);
  useOfflineCopy(!isWaiting);

  useEffect(() => {
    if (!isWaiting) SplashScreen.hide();
  }, [isWaiting]);

  if (isWaiting) return null;
  if (launch.state === 'failed') {
    return (
      <Screen>
        <EmptyState
          icon="warning-outline"
          title="Your plan didn’t open"
          message={`${describeError(launch.error)} Nothing has been changed.`}
        >
          <Button label="Try again" onPress={retry} />
        </EmptyState>
      </Screen>
    );
  }
  if (isTakenOver) {
    return (
      <Screen>
        <EmptyState
          icon="browsers-outline"
          title="Open in another tab"
          message="Your plan is open in one tab at a time, so that neither overwrites the other."
        >
          <Button label="Use it here" onPress={() => reloadAppAsync()} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <GestureHandlerRootView>
      <StatusBar />
      <OverlayHost>
        <StorageNotices />
        <BottomSheetModalProvider>
          <View style={styles.underNotices}>
            <RootStack />
          </View>
        </BottomSheetModalProvider>
      </OverlayHost>
      <JobDialog />
      <Dialog />
      <TapShield />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ underNotices: { flex: 1 } });
