import { capitalize } from 'es-toolkit';
import { ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { Chip } from '@/components/Chip';
import { ControlRow } from '@/components/Controls';
import { IconButton } from '@/components/IconButton';
import { SliderField } from '@/components/SliderField';
import { TextTabs } from '@/components/TextTabs';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { PAGE_PADDING } from '@/constants/theme';
import { ColourPresets } from '@/features/media/ColourPresets';
import { CompareButton } from '@/features/media/CompareButton';
import { adjustedAs, adjustedBy, type Preset } from '@/lib/canvas/adjust';
import { type Edit, type Photo, SLIDER_NAMES, type SliderName } from '@/lib/canvas/composition';
import { withCrop } from '@/lib/canvas/crop';
import { inOwnPhoto } from '@/lib/canvas/edits';
import { photosOf, withEveryPhoto } from '@/lib/canvas/layers';
import { inEveryPart } from '@/lib/plan/draft';
import { isSame } from '@/lib/plan/isSame';

import { control, type Editable, editableIn } from '../editable';
import { useEditing } from '../editing';

const PAGES = ['presets', ...SLIDER_NAMES, 'straighten'] as const;
type Page = (typeof PAGES)[number];

/** It outlasts the panel, so that one slider can be set on photo after photo. */
const usePage = create<{ page: Page }>(() => ({ page: 'presets' }));

const STRAIGHTEN = { min: -20, max: 20, step: 0.1 } as const;

const straightened =
  (degrees: number): Edit<Photo> =>
  (photo) =>
    withCrop(photo, { straighten: degrees || undefined });

const untouched: Edit<Photo> = (photo) => straightened(0)(adjustedAs(undefined)(photo));

const valueOn = (page: Page, { adjust, crop }: Photo) =>
  (page === 'straighten'
    ? crop.straighten
    : page === 'presets'
      ? adjust?.preset?.strength
      : adjust?.[page]) ?? 0;

function PageControl({ page, photo }: { page: Page; photo: Editable<Photo> }) {
  if (page === 'presets') {
    const set = (preset: Preset | null) => adjustedBy({ preset: preset ?? undefined });
    const preset = photo.value.adjust?.preset ?? null;
    return <ColourPresets photo={photo.value} {...control(photo, preset, set)} />;
  }
  const slid = (name: SliderName) => (amount: number) => adjustedBy({ [name]: amount });
  const isTurn = page === 'straighten';
  return (
    <SliderField
      label={capitalize(page)}
      testID={`adjust-${page}`}
      unit={isTurn ? '°' : undefined}
      range={isTurn ? STRAIGHTEN : { min: page === 'fade' ? 0 : -100, max: 100 }}
      {...control(photo, valueOn(page, photo.value), isTurn ? straightened : slid(page))}
    />
  );
}

/** One control at a time, under a row of names. */
export function AdjustPanel() {
  const styles = useStyles();
  const { post, picture, cell } = useEditing();
  const { page } = usePage();
  const own = cell?.layer.photo;
  if (!cell || !own) return <Typography color="secondary">Tap a photo to adjust it.</Typography>;

  const photo = editableIn(picture, own, (edit) => inOwnPhoto(cell, edit));
  const isTouched = !isSame(own, untouched(own));
  const photos = post.value.parts.flatMap(({ composition }) => photosOf(composition));
  const shareColour = inEveryPart((each) => withEveryPhoto(each, adjustedAs(own.adjust)));
  const names = PAGES.map((name) => ({
    value: name,
    label: capitalize(name),
    testID: `adjust-tab-${name}`,
    isMarked: valueOn(name, own) !== 0,
  }));

  return (
    <>
      <View style={styles.head}>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.names}
        >
          <TextTabs
            options={names}
            value={page}
            onChange={(next) => usePage.setState({ page: next })}
          />
        </ScrollView>
        <CompareButton
          disabled={!isTouched}
          onCompare={(showsBefore) => photo.preview(showsBefore ? untouched : (same) => same)}
        />
        <IconButton
          icon="refresh-outline"
          label="Reset adjustments"
          testID="adjust-reset"
          disabled={!isTouched}
          style={styles.reset}
          onPress={() => photo.change(untouched)}
        />
      </View>
      <PageControl key={`${cell.layer.id} ${page}`} page={page} photo={photo} />
      {page !== 'straighten' && photos.some(({ adjust }) => !isSame(adjust, own.adjust)) && (
        <ControlRow>
          <Chip
            label={`Use on all ${photos.length} photos`}
            icon="copy-outline"
            testID="adjust-all"
            onPress={() => post.change(shareColour)}
          />
        </ControlRow>
      )}
    </>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    head: {
      flexDirection: 'row',
      marginTop: -10,
      marginBottom: -6,
      marginLeft: -PAGE_PADDING,
      marginRight: -PAGE_PADDING / 2,
    },
    names: { paddingLeft: PAGE_PADDING / 2 },
    scroller: { borderRightWidth: 1, borderRightColor: colors.rule },
    // Turning back, where the Photo tool's Rotate turns on.
    reset: { transform: [{ scaleX: -1 }] },
  }),
);
