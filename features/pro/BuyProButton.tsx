import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Typography } from '@/components/Typography';
import { billing } from '@/lib/device/billing';

import { entitlement } from './entitlement';
import { PENDING_ADVICE } from './pendingAdvice';
import { buyPro, useIsStoreBusy } from './purchases';

/** Buys Pro in one tap, and is gone once Pro is owned. */
export function BuyProButton({ isUnderStatus }: { isUnderStatus?: boolean }) {
  const { pro, pendingSince } = entitlement.useValue();
  const isBusy = useIsStoreBusy();
  const isFocused = useIsFocused();
  const [price, setPrice] = useState<string>();

  useEffect(() => {
    if (isFocused && !pro && !price) void billing.price().then(setPrice);
  }, [isFocused, pro, price]);

  if (pro) return null;
  const terms = billing.isSandbox
    ? 'Sandbox purchase. Nothing is charged.'
    : 'Pay once and keep it. No subscription.';
  return (
    <View style={styles.offer}>
      <Button
        label={price ? `Buy Pro for ${price}` : 'Buy Pro'}
        // A screen under another stays mounted, and may have this button too.
        testID={isFocused ? 'buy-pro' : undefined}
        disabled={isBusy}
        onPress={buyPro}
      />
      <Typography variant="note" color="secondary" centered>
        {pendingSince && !isUnderStatus ? `Pending. ${PENDING_ADVICE}` : terms}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({ offer: { alignSelf: 'stretch', gap: 8 } });
