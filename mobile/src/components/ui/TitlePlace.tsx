import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './Column';
import { useFeedback } from './feedback';
import { useCornerTitles } from './toast-place';

interface TitlePlaceProps {
  /** A drawer's title meets a toast only when the drawer is drawn up to the top. */
  inDrawer?: boolean;
  children: ReactNode;
}

/** Holds a title, which gives way to a toast whole, however many lines either has. */
export function TitlePlace({ inDrawer, children }: TitlePlaceProps): ReactNode {
  const hasToast = useFeedback(({ toast }) => toast !== null);
  const isAtTop = useCornerTitles(count => !inDrawer || count > 0);
  return (
    <Column grow style={hasToast && isAtTop && styles.unseen}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ unseen: { opacity: 0 } });
