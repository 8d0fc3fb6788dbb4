import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Typography } from './Typography';

export interface RowProps extends Partial<Omit<TappableProps, 'children'>> {
  label: string;
  detail?: string;
  icon?: IconName;
  /** Stands in the icon's place. */
  picture?: ReactNode;
  danger?: boolean;
  /** What stands at the right: a value, a chevron, a button. */
  children?: ReactNode;
}

/** A line of a list, a menu or the settings. It can be tapped if it has `onPress`. */
export function Row(props: RowProps) {
  const { label, detail, icon, picture, danger, children, onPress, style, ...rest } = props;
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={danger ? 'danger' : 'ink'} />}
      {picture}
      <View style={styles.words}>
        <Typography color={danger ? 'danger' : 'text'}>{label}</Typography>
        {!!detail && (
          <Typography variant="note" color="secondary">
            {detail}
          </Typography>
        )}
      </View>
      {children}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={[styles.row, style]} {...rest}>
      {content}
    </Tappable>
  ) : (
    <View testID={rest.testID} style={[styles.row, style]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: 6,
  },
  words: { flex: 1 },
});
