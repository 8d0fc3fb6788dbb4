import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { themed } from '@/components/theme';
import { Typography } from '@/components/Typography';
import { RADIUS } from '@/constants/theme';

/** Stands in the picture's place until there is a photo. */
export function ChoosePhoto({ label, onPress }: { label: string; onPress: () => unknown }) {
  return (
    <Tappable testID="choose-photo" style={useStyles().area} onPress={onPress}>
      <Icon name="image-outline" size={32} color="accent" />
      <Typography variant="heading" color="accent" centered>
        {label}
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
      gap: 8,
      margin: 20,
      marginBottom: 6,
      borderRadius: RADIUS,
      backgroundColor: colors.surface,
    },
  }),
);
