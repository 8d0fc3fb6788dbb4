import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { TextTabs } from '@/components/TextTabs';
import { themed } from '@/components/theme';
import { addPlannedPhotos } from '@/features/import/addPhotos';
import { ProfileSwitcher } from '@/features/profiles/ProfileSwitcher';

import { Bar } from './Bar';
import { HistoryButtons } from './HistoryButtons';

const VIEWS = [
  { value: false, label: 'Plan', testID: 'plan-toggle' },
  { value: true, label: 'Preview', testID: 'preview-toggle' },
];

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
        <View style={styles.spacer} />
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
        <TextTabs
          options={VIEWS}
          value={isPreview}
          // Preview is also a toggle: a second tap leaves it.
          onChange={(wantsPreview) => onPreview(wantsPreview && !isPreview)}
        />
        <View style={styles.tools}>{children}</View>
      </Bar>
    </>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    title: { paddingLeft: 20 },
    spacer: { flexGrow: 1 },
    tools: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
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
