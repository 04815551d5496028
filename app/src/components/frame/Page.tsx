import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Text } from '@/components/controls';
import { useRoomId } from '@/hooks/useRoom';
import { FormScrollView } from '@/platform/keyboard';
import { SIZE } from '@/theme';
import { Header } from './Header';

/** A titled screen with one scrolling column. */
export function Page({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const roomId = useRoomId();
  const { bottom } = useSafeAreaInsets();
  // A room's page leads back to its room, even when it was opened by its address.
  const back = roomId
    ? StackActions.popTo('Room', { roomId }, { merge: true })
    : StackActions.pop();
  return (
    <Column gap={0} fill>
      <Header onBack={() => navigation.dispatch(back)}>
        <Text role="heading" aria-level={1} variant="heading" numberOfLines={1}>
          {title}
        </Text>
      </Header>
      <FormScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + 24 }]}>
        {children}
      </FormScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.page,
    gap: 28,
    padding: 20,
  },
});
