import type { ReactNode } from 'react';
import { RADIUS, themedStyles } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon?: IconName;
  chosen: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, chosen, onPress }: Props): ReactNode {
  const styles = useStyles();
  const colour = chosen ? 'onInverse' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.chip, chosen && styles.chosen]}
    >
      {icon && <Icon name={icon} size={15} colour={colour} />}
      <Text variant="detail" colour={colour} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ outline, inverse }) => ({
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: outline,
    borderRadius: RADIUS.pill,
  },
  chosen: { borderColor: inverse, backgroundColor: inverse },
}));
