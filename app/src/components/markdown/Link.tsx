import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { opensAddress } from '@/platform/links';

export function Link({ address, children }: { address: string; children: ReactNode }): ReactNode {
  return (
    <Text role="link" style={styles.link} {...opensAddress(address)}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
