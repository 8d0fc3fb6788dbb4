import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { IconButton } from '@/components/IconButton';
import { themed } from '@/components/theme';
import { notify } from '@/components/Toast';
import { type Size, tileWindow } from '@/lib/canvas/geometry';
import { localRecord } from '@/lib/storage/localRecord';

const isShown = localRecord('local:tile-guide', z.boolean(), true);

/** Outlines what the profile's 3:4 tile keeps of a slide of `size`, drawn `width` wide. */
export function TileGuide({ size, width }: { size: Size; width: number }) {
  const styles = useStyles();
  const tile = tileWindow(size);
  const scale = width / size.width;
  if (!isShown.useValue() || tile.width === size.width) return null;
  // A line and no shading, so that the picture's own edges keep their colour.
  return (
    <View
      testID="guide"
      style={[styles.guide, { left: tile.x * scale, width: tile.width * scale }]}
    />
  );
}

export function TileGuideToggle() {
  const isOn = isShown.useValue();
  function toggle() {
    if (!isOn) notify('Your profile’s tile shows what is inside the dashed line.');
    return isShown.set(!isOn);
  }
  return (
    <IconButton
      icon="grid-outline"
      label="Profile tile guide"
      role="switch"
      aria-checked={isOn}
      color={isOn ? 'accent' : 'secondary'}
      onPress={toggle}
    />
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    guide: {
      position: 'absolute',
      top: -4,
      bottom: -4,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.blue,
      pointerEvents: 'none',
    },
  }),
);
