import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { SwitchRow } from '@/components/SwitchRow';
import { themed } from '@/components/theme';
import { areaOf, type Size, tileWindow } from '@/lib/canvas/geometry';
import { localRecord } from '@/lib/storage/localRecord';

import { over } from './viewport';

const isShown = localRecord('local:tile-guide', z.boolean(), true);

/** Outlines what the profile's 3:4 tile keeps of the first slide. */
export function TileGuide({ size, scale }: { size: Size; scale: number }) {
  const styles = useStyles();
  const tile = tileWindow(size);
  if (!isShown.useValue() || areaOf(tile) === areaOf(size)) return null;
  // A line and no shading, so that the picture's own edges keep their colour.
  return <View testID="guide" style={[over(tile, scale), styles.guide]} />;
}

export function TileGuideSwitch() {
  return (
    <SwitchRow
      label="Profile tile guide"
      detail="The tile shows what is inside the dashed line."
      value={isShown.useValue()}
      onChange={isShown.set}
    />
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    guide: {
      opacity: 0.7,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.blue,
      pointerEvents: 'none',
    },
  }),
);
