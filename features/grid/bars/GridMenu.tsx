import { router } from 'expo-router';
import { useState } from 'react';

import { addPostedPhotos } from '@/features/import/addPhotos';
import { PlaceholderSheet } from '@/features/placeholders/PlaceholderSheet';
import { importScreenshots } from '@/features/screenshots/importScreenshots';
import type { Feed } from '@/lib/plan/feed';

import type { Mode } from '../mode';
import { RedoRow } from './History';
import { Menu, MenuRow } from './Menu';

interface Props {
  feed: Feed;
  showsColours: boolean;
  onColours: (showsColours: boolean) => void;
  onMode: (mode: Mode) => void;
}

/** The Grid's rarer tools, a row each. */
export function GridMenu({ feed, showsColours, onColours, onMode }: Props) {
  const isEmpty = feed.tiles.length === 0;
  const [isAddingPlaceholder, setAddingPlaceholder] = useState(false);
  return (
    <>
      <Menu title="Grid tools">
        <RedoRow />
        <MenuRow
          icon="checkmark-circle-outline"
          label="Select posts"
          testID="select-posts"
          disabled={isEmpty}
          onPress={() => onMode({ name: 'select', ids: new Set() })}
        />
        <MenuRow
          icon="color-wand-outline"
          label="Try a layout"
          testID="try-layout"
          disabled={feed.planned.length < 2}
          onPress={() => onMode({ name: 'layout' })}
        />
        <MenuRow
          icon="color-palette-outline"
          label={showsColours ? 'Show photos' : 'Show colours'}
          testID="colour-view"
          disabled={isEmpty}
          onPress={() => onColours(!showsColours)}
        />
        <MenuRow
          icon="repeat-outline"
          label="Rhythm"
          testID="open-rhythm"
          onPress={() => router.navigate('/rhythm')}
        />
        <MenuRow
          icon="calendar-outline"
          label="Coming up"
          testID="open-coming-up"
          onPress={() => router.navigate('/coming-up')}
        />
        <MenuRow
          icon="scan-outline"
          label="Add from screenshots"
          testID="import-screenshots"
          onPress={importScreenshots}
        />
        <MenuRow
          icon="square-outline"
          label="Add a placeholder"
          testID="add-placeholder"
          onPress={() => setAddingPlaceholder(true)}
        />
        <MenuRow
          icon="duplicate-outline"
          label="Add posted photos"
          testID="add-posted"
          onPress={addPostedPhotos}
        />
      </Menu>
      <PlaceholderSheet isOpen={isAddingPlaceholder} onClose={() => setAddingPlaceholder(false)} />
    </>
  );
}
