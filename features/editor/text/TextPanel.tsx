import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipChoice } from '@/components/Chip';
import { FieldError, InputBox } from '@/components/Field';
import { TOUCH_TARGET } from '@/constants/theme';
import type { TextLayer } from '@/lib/canvas/composition';
import type { Styled } from '@/lib/plan/look';

import { ControlRow } from '../Controls';
import { bind, type Draft, focusOn, useSettled } from '../draft';
import { ColorSetting, LengthSetting } from '../Settings';
import { Shelf } from '../Shelf';
import { nameOfLayer, textProblem, withLayer } from './textLayers';
import type { TextEditing } from './useTextEditing';

const FONTS = [
  { value: 'sans', label: 'Sans' },
  { value: 'serif', label: 'Serif' },
  { value: 'mono', label: 'Mono' },
] as const;

const ALIGNMENTS = [
  { value: 'left', label: 'Left' },
  { value: 'center', label: 'Centre' },
  { value: 'right', label: 'Right' },
] as const;

interface Props<Picture> {
  picture: Draft<Picture>;
  text: TextEditing;
  /** Further controls for the selected text. */
  children?: ReactNode;
}

export function TextPanel<Picture extends Styled>({ picture, text, children }: Props<Picture>) {
  const { textLayers } = useSettled(picture);
  const { selected } = text;
  return (
    <>
      <Shelf label="Texts">
        <Chip label="Add text" icon="add" testID="add-text" onPress={text.add} />
        {textLayers.map((layer) => (
          <Chip
            key={layer.id}
            label={nameOfLayer(layer)}
            chosen={layer === selected}
            onPress={() => text.select(layer.id)}
          />
        ))}
      </Shelf>
      {selected && <LayerControls key={selected.id} picture={picture} layer={selected} />}
      {selected && children}
    </>
  );
}

function LayerControls<Picture extends Styled>(props: {
  picture: Draft<Picture>;
  layer: TextLayer;
}) {
  const { picture, layer } = props;
  const [isFresh, setIsFresh] = useState(layer.text === '');
  const find = ({ textLayers }: Picture) => textLayers.find(({ id }) => id === layer.id) ?? layer;
  const draft = focusOn(picture, find, withLayer);

  return (
    <>
      <InputBox
        aria-label="Your text"
        testID="text-input"
        placeholder="Your text"
        multiline
        autoFocus={isFresh}
        value={layer.text}
        onChangeText={(typed) => {
          setIsFresh(false);
          bind(draft, 'text').onChange(typed, layer.id);
        }}
        style={styles.words}
      />
      {!isFresh && <FieldError message={textProblem(layer.text)} />}
      <ControlRow>
        <ChipChoice label="Font" options={FONTS} {...bind(draft, 'font')} />
        <Chip
          label="Bold"
          testID="text-bold"
          chosen={layer.bold}
          onPress={() => bind(draft, 'bold').onChange(!layer.bold)}
        />
      </ControlRow>
      <LengthSetting draft={draft} name="sizePt" />
      <ChipChoice label="Alignment" options={ALIGNMENTS} {...bind(draft, 'align')} />
      <ColorSetting draft={draft} name="color" picture={picture.getSettled()} />
    </>
  );
}

const styles = StyleSheet.create({
  words: { minHeight: TOUCH_TARGET, maxHeight: 96, paddingVertical: 10 },
});
