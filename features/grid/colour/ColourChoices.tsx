import { capitalize } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { SideScroller } from '@/components/SideScroller';
import { TextTabs } from '@/components/TextTabs';
import { Typography } from '@/components/Typography';
import { PAGE_PADDING } from '@/constants/theme';
import { useSavedStyles } from '@/features/editor/savedStyles';
import { ColourPresets } from '@/features/media/ColourPresets';
import type { Preset } from '@/lib/canvas/adjust';
import type { Feed } from '@/lib/plan/feed';
import { leadPhotoOf } from '@/lib/plan/recolouring';

import { describeSkipped } from './skipping';
import { asTaken, inLook } from './treatments';
import { type ColourTool, tryBase, useColourTrial } from './trial';
import { useTrial } from './useTrial';
import { Bar } from '../bars/Bar';

const TOOLS = (['presets', 'looks', 'match', 'copy', 'reset'] as const).map((value) => ({
  value,
  label: capitalize(value),
  testID: `colour-${value}`,
}));

/** Before a tool has been used, and after. */
const ADVICE = {
  match: [
    'Tap the tile that they should resemble.',
    'Each has its own sliders, under Adjust in its editor.',
  ],
  copy: ['Tap the post whose adjustments they should take.', 'Tap another post to try its own.'],
  reset: [
    'Gives these photos their own colours back.',
    'Their own colours are back. Frames, crops and straightening stay.',
  ],
};

const Note = ({ children }: { children: string }) => (
  <Typography aria-live="polite" variant="note" color="secondary" centered>
    {children}
  </Typography>
);

function Presets() {
  const preset = useColourTrial((trial) => trial.preset);
  const batches = useColourTrial((trial) => trial.batches);
  const tried = useColourTrial((trial) => trial.tried);
  const shown = batches.flat().find((post) => tried.has(post.id) && leadPhotoOf(post));
  const choose = (chosen: Preset | null) => useColourTrial.setState({ preset: chosen });
  return (
    <ColourPresets
      photo={shown && leadPhotoOf(shown)}
      value={preset}
      onSlide={choose}
      onChange={choose}
    />
  );
}

function Looks({ profileId }: { profileId: string }) {
  const looks = useSavedStyles('look', profileId);
  const chosen = useColourTrial(({ base }) => (base?.tool === 'looks' ? base.id : undefined));
  if (looks.length === 0) {
    return <Note>No looks yet. Edit a post, open Looks and tap Keep this look.</Note>;
  }
  return (
    <SideScroller label="Looks" role="radiogroup">
      <Chip
        role="radio"
        label="None"
        chosen={!chosen}
        onPress={() => chosen && tryBase(undefined)}
      />
      {looks.map(({ id, name, style }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          chosen={id === chosen}
          onPress={() => id === chosen || tryBase({ tool: 'looks', id, treat: inLook(style) })}
        />
      ))}
    </SideScroller>
  );
}

interface Props {
  profileId: string;
  feed: Feed;
  ids: ReadonlySet<string>;
  firstTool: ColourTool;
}

/** The foot of the Grid while colours are tried. */
export function ColourChoices({ profileId, feed, ids, firstTool }: Props) {
  useTrial(profileId, ids, firstTool);
  const tool = useColourTrial((trial) => trial.tool) ?? firstTool;
  const isUsed = useColourTrial(({ base }) => base?.tool === tool);
  const skipped = describeSkipped(
    useColourTrial((trial) => trial.skipped),
    feed.tiles,
  );

  function open(next: ColourTool) {
    if (next === tool) return;
    useColourTrial.setState({ tool: next });
    if (next === 'reset') tryBase({ tool: next, treat: asTaken });
  }

  return (
    <Bar place="foot" style={styles.bar}>
      {!!skipped && <Note>{skipped}</Note>}
      <View style={styles.tool}>
        {tool === 'presets' ? (
          <Presets />
        ) : tool === 'looks' ? (
          <Looks profileId={profileId} />
        ) : (
          <Note>{ADVICE[tool][Number(isUsed)] ?? ''}</Note>
        )}
      </View>
      <TextTabs options={TOOLS} value={tool} onChange={open} style={styles.tabs} />
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: 4,
    paddingHorizontal: PAGE_PADDING,
    paddingBottom: 0,
  },
  tool: { minHeight: 68, justifyContent: 'center', gap: 4 },
  tabs: { justifyContent: 'space-between', marginHorizontal: -PAGE_PADDING / 2 },
});
