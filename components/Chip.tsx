import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { themed } from './theme';
import { Typography } from './Typography';

interface ChipProps extends TappableProps {
  label: string;
  icon?: IconName;
  /** Leave it out for a chip that acts rather than chooses. */
  chosen?: boolean;
  /** Sets the label in another font. */
  fontFamily?: string;
}

export function Chip({ label, icon, chosen, fontFamily, style, ...rest }: ChipProps) {
  const styles = useStyles();
  const ink = chosen ? 'onChosen' : 'text';
  return (
    <Tappable
      role={chosen === undefined ? 'button' : 'checkbox'}
      aria-checked={chosen}
      style={[styles.chip, chosen && styles.chosen, style]}
      {...rest}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Typography
        variant="label"
        color={ink}
        style={[styles.label, !!fontFamily && { fontFamily }]}
      >
        {label}
      </Typography>
    </Tappable>
  );
}

interface ChoiceProps<Value> {
  /** The spoken name of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName; testID?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
}

/** Chips of which one is chosen. */
export function ChipChoice<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={useStyles().group}>
      {options.map(({ value: option, ...chip }) => (
        <Chip
          key={chip.label}
          role="radio"
          chosen={option === value}
          onPress={() => option !== value && onChange(option)}
          {...chip}
        />
      ))}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, flexShrink: 1 },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      maxWidth: '100%',
      paddingHorizontal: 14,
      borderRadius: RADIUS,
      borderWidth: 1,
      borderColor: colors.rule,
    },
    chosen: { backgroundColor: colors.chosen, borderColor: colors.chosen },
    label: { flexShrink: 1 },
  }),
);
