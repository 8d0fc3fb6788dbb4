import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ControlRow } from '@/components/Controls';
import { Typography } from '@/components/Typography';
import { DESIGN_PHOTOS } from '@/constants/limits';

import { useEditing } from '../editing';
import { arrangeNewPhotos, startBlank } from './arranging';

/** Stands in for the designs until there are photos to show them with. */
export function FirstPhotos({ hasOne }: { hasOne: boolean }) {
  const { editor, part } = useEditing();
  return (
    <>
      <ControlRow>
        <Button
          label={hasOne ? 'Add photos' : 'Choose photos'}
          testID="design-photos"
          style={styles.button}
          onPress={() => arrangeNewPhotos(editor, part)}
        />
        <Button
          kind="secondary"
          label="Blank"
          testID="template-blank"
          onPress={() => startBlank(editor, part)}
        />
      </ControlRow>
      <Typography variant="note" color="secondary">
        {`Designs arrange ${DESIGN_PHOTOS.min} to ${DESIGN_PHOTOS.max} photos across the slides. Start blank to place them yourself.`}
      </Typography>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
