import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SectionList, type SectionListProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Text } from '@/components/controls';
import { useRoomId } from '@/hooks/useRoom';
import { FormScrollView } from '@/platform/keyboard';
import { SIZE } from '@/theme';
import { Header } from './Header';

/** The space between a page's parts. */
export const PAGE_GAP = 28;

interface Props {
  title: string;
  children: ReactNode;
}

function Titled({ title, children }: Props): ReactNode {
  const navigation = useNavigation();
  const roomId = useRoomId();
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
      {children}
    </Column>
  );
}

const useColumnStyle = (): ViewStyle => ({
  flexGrow: 1,
  alignSelf: 'center',
  width: '100%',
  maxWidth: SIZE.page,
  padding: 20,
  paddingBottom: useSafeAreaInsets().bottom + 24,
});

/** A titled screen with one scrolling column. */
export function Page({ title, children }: Props): ReactNode {
  return (
    <Titled title={title}>
      <FormScrollView contentContainerStyle={[useColumnStyle(), { gap: PAGE_GAP }]}>
        {children}
      </FormScrollView>
    </Titled>
  );
}

type ListProps<Item, Group> = Pick<Props, 'title'> & SectionListProps<Item, Group>;

/** A page that may hold hundreds of rows, and draws those near the view. */
export function ListPage<Item, Group>({ title, ...list }: ListProps<Item, Group>): ReactNode {
  return (
    <Titled title={title}>
      <SectionList
        initialNumToRender={20}
        windowSize={7}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={useColumnStyle()}
        {...list}
      />
    </Titled>
  );
}
