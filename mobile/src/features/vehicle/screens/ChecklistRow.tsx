import { useNavigation } from '@react-navigation/native';
import type { ChecklistItem } from '@sulear/core/records';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CheckRow } from '../../../components/ui/CheckRow';
import { Column } from '../../../components/ui/Column';
import { attempt } from '../../../components/ui/feedback';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import { colors, space } from '../../../theme';
import { deleteChecklistItem, tickChecklistItem } from '../actions';
import { itemTitle } from './checklist-words';

interface ChecklistRowProps {
  item: ChecklistItem;
}

export const ChecklistRow = memo(function ChecklistRow({ item }: ChecklistRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = itemTitle(item);
  return (
    <Row style={styles.row}>
      <Column grow>
        <CheckRow
          label={title}
          checked={item.done}
          onChange={done => attempt(tickChecklistItem(item.id, done))}
        />
      </Column>
      <IconButton
        icon="pencil-outline"
        color="muted"
        label={t('vehicle.editNamed', { title })}
        onPress={() => navigation.navigate('ChecklistItem', { tripId: item.tripId, item })}
      />
      <IconButton
        icon="trash-can-outline"
        color="muted"
        label={t('vehicle.deleteItem', { title })}
        onPress={() => attempt(deleteChecklistItem(item))}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { gap: 0, paddingVertical: space.xs, borderBottomWidth: 1, borderColor: colors.hairline },
});
