import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { PaintedTile } from '@/features/media/PaintedTile';
import { SKETCH_SIZE } from '@/lib/photo/codec';
import { canvasOf } from '@/lib/plan/recolouring';
import type { Post } from '@/lib/plan/records';

import { type ColourTrial, hasChoice, treatmentOf, useColourTrial } from './trial';

/** It is drawn before anything is chosen too, so that its photos are at hand by then. */
function TriedPicture({
  post: {
    parts: [part],
  },
}: {
  post: Post;
}) {
  const base = useColourTrial((trial) => trial.base);
  const preset = useColourTrial((trial) => trial.preset);
  const isShown = useColourTrial((trial) => hasChoice(trial) && !trial.isComparing);
  const settles = useColourTrial((trial) => hasChoice(trial) && !trial.isKeeping);
  const canvas = useMemo(() => canvasOf(part), [part]);
  const composition = useMemo(
    () => canvas && treatmentOf({ base, preset })(canvas),
    [canvas, base, preset],
  );
  if (!composition) return null;
  return (
    <PaintedTile
      composition={composition}
      slide={part.cutFrom?.index}
      size={SKETCH_SIZE}
      settles={settles}
      style={[StyleSheet.absoluteFill, { opacity: Number(isShown) }]}
    />
  );
}

function labelFor(id: string, { base, skipped }: ColourTrial) {
  if (base?.id === id) return base.tool === 'match' ? 'Matched to' : 'Copied from';
  return skipped.has(id) ? 'Skipped' : undefined;
}

/** What a tile shows of the colours that are being tried, if any are. Its marks stay small. */
export function TrialFace({ post }: { post: Post }) {
  const styles = useStyles();
  const isTried = useColourTrial(({ tried }) => tried.has(post.id));
  const label = useColourTrial((trial) => labelFor(post.id, trial));
  if (!isTried && !label) return null;
  return (
    <>
      {isTried && <TriedPicture key={post.id} post={post} />}
      <View style={styles.mark}>
        {label ? (
          <Typography
            variant="small"
            color="onCharcoal"
            maxFontSizeMultiplier={1.2}
            style={styles.words}
          >
            {label}
          </Typography>
        ) : (
          <Icon name="checkmark" size={12} color="onCharcoal" />
        )}
      </View>
    </>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    mark: {
      position: 'absolute',
      right: 5,
      bottom: 5,
      padding: 3,
      borderRadius: 12,
      backgroundColor: colors.overPhoto,
    },
    words: { paddingHorizontal: 5 },
  }),
);
