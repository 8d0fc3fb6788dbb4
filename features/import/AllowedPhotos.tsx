import { FlashList } from '@shopify/flash-list';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { showError } from '@/components/dialogs';
import { EmptyState } from '@/components/EmptyState';
import { Tappable } from '@/components/Tappable';
import { themed } from '@/components/theme';
import { notify } from '@/components/Toast';
import { Typography } from '@/components/Typography';
import { countOf } from '@/components/wording';
import { PAGE_PADDING } from '@/constants/theme';
import {
  allowMorePhotos,
  listAllowedPhotos,
  onAllowedPhotosChange,
} from '@/lib/device/allowedPhotos';
import type { AllowedPhoto } from '@/lib/device/pickedPhoto';

interface Props {
  limit?: number;
  onChoose: (photos: AllowedPhoto[]) => unknown;
}

/** The photos that limited access allows, numbered in the order that they are tapped. */
export function AllowedPhotos({ limit = Infinity, onChoose }: Props) {
  const styles = useStyles();
  const [photos, setPhotos] = useState<AllowedPhoto[]>();
  const [tapped, setTapped] = useState<string[]>([]);

  useEffect(() => {
    const load = () => void listAllowedPhotos().then(setPhotos, showError);
    load();
    return onAllowedPhotosChange(load);
  }, []);

  if (!photos) return null;
  if (photos.length === 0) {
    return (
      <EmptyState
        icon="images-outline"
        title="No photos allowed yet"
        message="Feed Planner sees only the photos that you allow."
      >
        <Button label="Allow more" onPress={allowMorePhotos} />
      </EmptyState>
    );
  }

  // A photo that is no longer allowed drops out of the choice.
  const chosen = tapped.flatMap((uri) => photos.find((photo) => photo.uri === uri) ?? []);

  function toggle({ uri }: AllowedPhoto) {
    if (tapped.includes(uri)) setTapped(tapped.filter((other) => other !== uri));
    else if (limit === 1) setTapped([uri]);
    else if (chosen.length < limit) setTapped([...tapped, uri]);
    else notify(`There is room for ${countOf(limit, 'photo')}.`);
  }

  function renderPhoto({ item }: { item: AllowedPhoto }) {
    const number = chosen.indexOf(item) + 1;
    return (
      <Tappable
        role="checkbox"
        aria-label={item.name}
        aria-checked={number > 0}
        onPress={() => toggle(item)}
        style={styles.cell}
      >
        <Image
          source={item.uri}
          recyclingKey={item.uri}
          cachePolicy="memory"
          accessibilityLabel=""
          style={styles.fill}
        />
        {number > 0 && (
          <View style={styles.badge}>
            <Typography variant="small" color="onAccent" centered>
              {number}
            </Typography>
          </View>
        )}
      </Tappable>
    );
  }

  return (
    <>
      <View style={styles.notice}>
        <Typography variant="note" color="secondary" style={styles.fill}>
          Only the photos that you allowed are shown.
        </Typography>
        <Button label="Allow more" kind="quiet" compact onPress={allowMorePhotos} />
      </View>
      <FlashList
        data={photos}
        numColumns={3}
        keyExtractor={({ uri }) => uri}
        renderItem={renderPhoto}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <Button
        label={chosen.length > 0 ? `Add ${countOf(chosen.length, 'photo')}` : 'Add photos'}
        disabled={chosen.length === 0}
        onPress={() => onChoose(chosen)}
        style={styles.add}
      />
    </>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    fill: { flex: 1 },
    notice: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: PAGE_PADDING,
      paddingRight: 4,
    },
    cell: { aspectRatio: 1, padding: 0.5 },
    badge: {
      position: 'absolute',
      top: 6,
      right: 6,
      minWidth: 26,
      padding: 3,
      borderRadius: 24,
      borderWidth: 2,
      borderColor: colors.onCharcoal,
      backgroundColor: colors.accent,
    },
    add: { marginHorizontal: PAGE_PADDING, marginVertical: 12 },
  }),
);
