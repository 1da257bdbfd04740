import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { DrawerScrollView } from '../../../components/map/DrawerScrollView';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { List } from '../../../components/ui/List';
import { useToastsAbove } from '../../../components/ui/toast-place';
import { useBottomClearance } from '../../../components/ui/use-content-padding';
import { floating, radius, size, space } from '../../../theme';
import { useParty } from '../../split';
import type { SegmentProps, TripView } from '../../trips';
import { CostsSummary, type CostsView } from './CostsSummary';
import { ExpenseDay } from './ExpenseDay';
import { ExpenseRow } from './ExpenseRow';
import { useInSight } from './use-in-sight';

const TOP = space.m;
// The fuel questions' button stands under their fields.
const KEYBOARD_ROOM = 2 * size.target;

function Scroller(props: ScrollViewProps): ReactNode {
  return <DrawerScrollView bottomOffset={KEYBOARD_ROOM} {...props} />;
}

/** The views that have something to show. */
function viewsOf({ content, itinerary }: TripView): CostsView[] {
  if (content.expenses.length > 0) {
    return ['categories', 'countries', 'expenses'];
  }
  const hasPlans = [itinerary.stops, content.lodgings, content.plannedCosts].some(
    list => list.length > 0,
  );
  return hasPlans ? ['categories', 'countries'] : [];
}

export function CostsSegment({ content, itinerary }: SegmentProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clearance = useBottomClearance();
  const buttons = useInSight({ top: TOP, covered: clearance });
  useToastsAbove(buttons.inSight ? 0 : clearance + space.m + size.target);
  const [chosen, setChosen] = useState<CostsView>('categories');
  const views = viewsOf({ content, itinerary });
  const shown = views.includes(chosen) ? chosen : views[0];
  const { trip, expenses } = content;
  const party = useParty(content);
  const addExpense = (): void => navigation.navigate('ExpenseForm', { tripId: trip.id });

  return (
    <Column grow onLayout={buttons.onListLayout}>
      <List
        data={shown === 'expenses' ? expenses : null}
        keyExtractor={expense => expense.id}
        renderScrollComponent={Scroller}
        keyboardShouldPersistTaps="handled"
        onScroll={buttons.onScroll}
        contentContainerStyle={[styles.list, { paddingBottom: clearance + size.target + space.xl }]}
        ListHeaderComponent={
          <CostsSummary
            content={content}
            itinerary={itinerary}
            views={views}
            shown={shown}
            onShow={setChosen}
            onAddExpense={addExpense}
            onButtonsLayout={buttons.onLayout}
          />
        }
        renderItem={({ item, index }) => (
          <>
            {item.date !== expenses[index - 1]?.date && (
              <ExpenseDay day={item.date} expenses={expenses} start={index} />
            )}
            <ExpenseRow expense={item} party={party} />
          </>
        )}
      />
      {!buttons.inSight && (
        <Button
          small
          icon="plus"
          label={t('costs.addExpense')}
          onPress={addExpense}
          style={[styles.floating, { bottom: clearance + space.m }]}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: TOP, paddingHorizontal: space.gutter },
  floating: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
    borderRadius: radius.pill,
    ...floating,
  },
});
