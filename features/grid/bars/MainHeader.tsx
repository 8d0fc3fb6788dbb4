import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Tappable } from '@/components/Tappable';
import { themed } from '@/components/theme';
import { addPlannedPhotos } from '@/features/import/addPhotos';
import { ProfileSwitcher } from '@/features/profiles/ProfileSwitcher';

import { Bar } from './Bar';
import { UndoButton } from './History';

interface Props {
  isPreview: boolean;
  onPreview: (isPreview: boolean) => void;
  /** The two controls of the open view. */
  children: ReactNode;
}

export function MainHeader({ isPreview, onPreview, children }: Props) {
  const styles = useStyles();
  return (
    <Bar place="title" style={styles.title}>
      <ProfileSwitcher />
      <View style={styles.spacer} />
      <UndoButton />
      <IconButton
        role="switch"
        aria-checked={isPreview}
        icon={isPreview ? 'eye' : 'eye-outline'}
        color={isPreview ? 'accent' : 'ink'}
        label="Preview"
        testID="preview-toggle"
        onPress={() => onPreview(!isPreview)}
      />
      {children}
    </Bar>
  );
}

export function AddButton() {
  const styles = useStyles();
  return (
    <Tappable
      aria-label="Add photos"
      testID="add-photos"
      style={styles.add}
      onPress={addPlannedPhotos}
    >
      <View style={styles.disc}>
        <Icon name="add" size={22} color="onChosen" />
      </View>
    </Tappable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    title: { paddingLeft: 16 },
    spacer: { flexGrow: 1 },
    add: { alignItems: 'center', justifyContent: 'center' },
    disc: {
      width: 30,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 10,
      backgroundColor: colors.chosen,
    },
  }),
);
