import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/ui/Row';
import { useToastsAbove } from '../../../components/ui/toast-place';
import { useBottomClearance } from '../../../components/ui/use-content-padding';
import { space } from '../../../theme';

interface HomeFooterProps {
  children: ReactNode;
}

/** The buttons that stay in reach over the tab bar, however long the trip's card is. */
export function HomeFooter({ children }: HomeFooterProps): ReactNode {
  const clearance = useBottomClearance();
  const [height, setHeight] = useState(0);
  useToastsAbove(clearance + height);
  return (
    <Row
      wrap
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { marginBottom: clearance }]}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: space.gutter, paddingVertical: space.m },
});
