import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { RADIUS } from '@/constants/theme';

interface Props {
  label?: string;
  hint?: string;
  onPress: () => unknown;
}

/** Stands in the picture's place until there is a photo. */
export function ChoosePhoto({ label = 'Add a slide', hint, onPress }: Props) {
  const styles = useStyles();
  return (
    <Tappable testID="choose-photo" style={styles.area} onPress={onPress}>
      <View style={styles.mat}>
        <View style={styles.window}>
          <Icon name="image-outline" size={32} color="accent" />
          <Typography variant="heading" color="accent" centered>
            {label}
          </Typography>
        </View>
      </View>
      <Typography variant="note" color="title" centered>
        {hint}
      </Typography>
    </Tappable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    area: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 16,
      padding: 12,
      backgroundColor: colors.surround,
    },
    mat: {
      flexShrink: 1,
      width: 264,
      height: 330,
      padding: 20,
      borderRadius: RADIUS,
      backgroundColor: colors.surface,
    },
    window: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      borderRadius: 4,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.rule,
    },
  }),
);
