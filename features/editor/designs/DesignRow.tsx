import { chunk } from 'es-toolkit';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SideScroller } from '@/components/SideScroller';
import { Tappable } from '@/components/Tappable';
import { themed, usePalette } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { PictureCanvas } from '@/features/media/PictureCanvas';
import { slideSizeOf } from '@/lib/canvas/placement';
import { type Pass, passOf } from '@/lib/canvas/scene';

import { useEditing } from '../editing';
import type { Choice } from './choices';
import { makePreviews, PREVIEW_WIDTH, previews } from './previews';

// In points.
const GAP = 8;
const widthFor = (windowHeight: number) => (windowHeight < 800 ? 104 : 132);
/** Previews share a canvas, and so their decoded photos, as far as a phone's textures are long. */
const TO_A_CANVAS = 8;

interface Props {
  choices: Choice[];
  onChoose: (choice: Choice) => unknown;
}

/** Every choice, as its first two slides. */
export function DesignRow({ choices, onChoose }: Props) {
  const { composition } = useEditing();
  useEffect(() => {
    const controller = new AbortController();
    void makePreviews(composition, choices, controller.signal);
    return () => controller.abort();
  }, [composition, choices]);
  return (
    <SideScroller label="Designs" role="radiogroup">
      {chunk(choices, TO_A_CANVAS).map((run, index) => (
        <Run key={index} choices={run} onChoose={onChoose} />
      ))}
    </SideScroller>
  );
}

function Run({ choices, onChoose }: Props) {
  const styles = useStyles();
  const { surface, stone } = usePalette();
  const { composition } = useEditing();
  const { height } = slideSizeOf(composition);
  const each = widthFor(useWindowDimensions().height);
  const scale = each / PREVIEW_WIDTH;
  const tall = Math.round(height * scale);
  const width = choices.length * (each + GAP) - GAP;

  function compose() {
    const passes = choices.map(({ name }, index): Pass => {
      const waiting = { width: PREVIEW_WIDTH, height, background: stone, marks: [] };
      const scene = previews.getState().scenes[name] ?? waiting;
      const at = { x: (index * (each + GAP)) / scale, y: (height - scene.height) / 2 };
      return passOf({ ...scene, width: PREVIEW_WIDTH }, at);
    });
    return { passes, ground: surface, window: { x: 0, y: 0, width: width / scale, height } };
  }

  return (
    <View style={styles.run}>
      <View aria-hidden style={styles.pictures}>
        <PictureCanvas {...{ width, compose }} height={tall} subscribe={previews.subscribe} />
      </View>
      {choices.map((choice) => {
        const isChosen = choice.name === composition.design?.name;
        return (
          <Tappable
            key={choice.name}
            role="radio"
            aria-checked={isChosen}
            testID={`design-${choice.name}`}
            style={[styles.choice, { width: each }]}
            onPress={() => !isChosen && onChoose(choice)}
          >
            <View style={[styles.outline, isChosen && styles.chosen, { height: tall }]} />
            <Typography
              variant="small"
              color={isChosen ? 'accent' : 'secondary'}
              centered
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {choice.label}
            </Typography>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    run: { flexDirection: 'row', gap: GAP },
    pictures: { position: 'absolute' },
    choice: { gap: 4 },
    outline: { borderWidth: 1, borderColor: colors.rule },
    chosen: { borderWidth: 2.5, borderColor: colors.accent },
  }),
);
