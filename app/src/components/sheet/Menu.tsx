import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, ErrorText, Icon, Text, Touchable, type IconName } from '@/components/controls';
import { themedStyles, type Colour } from '@/theme';
import { SHEET_TITLE_ID } from './Sheet';

interface MenuProps {
  label: string;
  /** Shown above the entries. */
  lead?: ReactNode;
  error?: string | null;
  children: ReactNode;
}

export function Menu({ label, lead, error, children }: MenuProps): ReactNode {
  return (
    <View id={SHEET_TITLE_ID} role="group" aria-label={label} style={styles.menu}>
      {lead && <Column style={styles.note}>{lead}</Column>}
      {children}
      {error && (
        <View style={styles.note}>
          <ErrorText>{error}</ErrorText>
        </View>
      )}
    </View>
  );
}

interface ItemProps {
  icon: IconName;
  label: string;
  colour?: Colour;
  disabled?: boolean;
  busy?: boolean;
  onPress: () => void;
}

export function MenuItem({ icon, label, colour, busy, ...rest }: ItemProps): ReactNode {
  return (
    <Touchable aria-busy={busy} style={styles.item} {...rest}>
      <Icon name={icon} colour={colour} busy={busy} />
      <Text variant="label" colour={colour}>
        {label}
      </Text>
    </Touchable>
  );
}

export function MenuRule(): ReactNode {
  return <View style={useRuleStyles().rule} />;
}

const styles = StyleSheet.create({
  menu: { padding: 8 },
  note: { paddingHorizontal: 12, paddingVertical: 8 },
  item: { gap: 14, paddingHorizontal: 12 },
});

const useRuleStyles = themedStyles(({ line }) => ({
  rule: { height: 1, marginVertical: 4, marginHorizontal: 12, backgroundColor: line },
}));
