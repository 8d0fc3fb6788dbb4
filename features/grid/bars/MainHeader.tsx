import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { themed } from '@/components/theme';
import { addPlannedPhotos } from '@/features/import/addPhotos';
import { ProfileSwitcher } from '@/features/profiles/ProfileSwitcher';

import { Bar, Spacer } from './Bar';
import { HistoryButtons } from './HistoryButtons';
import { ViewTabs } from './ViewTabs';

interface Props {
  isPreview: boolean;
  onPreview: (isPreview: boolean) => void;
  /** The tools of the open view. */
  children: ReactNode;
}

export function MainHeader({ isPreview, onPreview, children }: Props) {
  const styles = useStyles();
  return (
    <>
      <Bar place="title" style={styles.title}>
        <ProfileSwitcher />
        <Spacer />
        <HistoryButtons />
        <Tappable
          aria-label="Add photos"
          testID="add-photos"
          style={styles.add}
          onPress={addPlannedPhotos}
        >
          <View style={styles.disc}>
            <Icon name="add" color="onAccent" />
          </View>
        </Tappable>
      </Bar>
      <Bar place="tools">
        <ViewTabs isPreview={isPreview} onChange={onPreview} />
        {children}
      </Bar>
    </>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    title: { paddingLeft: 20 },
    add: { alignItems: 'center', justifyContent: 'center' },
    disc: {
      width: 34,
      height: 34,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 12,
      backgroundColor: colors.accent,
    },
  }),
);
