import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Column';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useBusy } from '../../../components/ui/use-busy';
import { size, space } from '../../../theme';

interface PersonCardProps {
  name: string;
  detail: string;
  removal?: { label: string; spoken: string; run: () => Promise<unknown> };
  /** Another control, at the end of the row. */
  children?: ReactNode;
}

/** A member, or an address that is invited. */
export function PersonCard({ name, detail, removal, children }: PersonCardProps): ReactNode {
  const [busy, whileBusy] = useBusy();
  return (
    <Card testID="person" style={styles.card}>
      <Row style={styles.row}>
        <Column grow>
          <Text variant="cardTitle">{name}</Text>
          <Text variant="caption">{detail}</Text>
        </Column>
        {removal && (
          <Button
            small
            look="dangerPlain"
            label={removal.label}
            aria-label={removal.spoken}
            busy={busy}
            onPress={() => whileBusy(removal.run())}
          />
        )}
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.m, paddingRight: space.xs },
  row: { minHeight: size.target },
});
