import { useNavigation } from '@react-navigation/native';
import { borderSuggestions, entryPapers, type EntryPaper } from '@sulear/core/checklist';
import type { TripContent } from '@sulear/core/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { CheckRow } from '../../../components/ui/CheckRow';
import { Column } from '../../../components/ui/Column';
import { attempt, showToast } from '../../../components/ui/feedback';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { addSuggestions, tickPaper } from '../actions';
import { paperTitle } from './checklist-words';

interface BorderPapersProps {
  content: TripContent;
  country: string;
  /** 1 the first time that the trip enters it. */
  entry: number;
}

const SHOWN_AT_FIRST = 3;

/** What a country asks for at its border, as the checklist's own items. */
export function BorderPapers({
  content: { trip, checklist },
  country,
  entry,
}: BorderPapersProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const papers = entryPapers(country, { trip, checklist }, entry);
  const [showsAll, setShowsAll] = useState(false);
  // What is pending comes first, as it was on opening, so that no row moves under the finger.
  const [ranks] = useState(
    () => new Map(papers.map(({ key, item }) => [key, item ? Number(item.done) * 2 : 1])),
  );
  const rankOf = ({ key }: EntryPaper): number => ranks.get(key) ?? 0;
  const listed = papers.flatMap(({ item }) => item ?? []);
  const unlisted = papers.length - listed.length;
  if (papers.length === 0) {
    return null;
  }

  async function addTheRest(): Promise<void> {
    await addSuggestions(trip.id, now => borderSuggestions(country, trip.vehicleType, now, entry));
    showToast({ message: t('vehicle.added', { count: unlisted }) });
  }

  return (
    <Card testID="papers">
      <Row spread wrap>
        <Text role="heading" variant="section">
          {t('vehicle.papersFor', { country: format.country(country) })}
        </Text>
        <Text variant="caption">
          {t('vehicle.readyOf', {
            ready: listed.filter(item => item.done).length,
            all: papers.length,
          })}
        </Text>
      </Row>
      <Column>
        {papers
          .sort((a, b) => rankOf(a) - rankOf(b))
          .slice(0, showsAll ? undefined : SHOWN_AT_FIRST)
          .map(paper => (
            <CheckRow
              key={paper.key}
              label={
                paper.suggestion && !paper.item?.renamed
                  ? paperTitle(paper.suggestion.key, format.country(country))
                  : paper.item!.title
              }
              detail={paper.everyEntry ? t('vehicle.everyEntry') : undefined}
              checked={paper.item?.done ?? false}
              onChange={done => attempt(tickPaper(trip.id, paper, papers, done))}
            />
          ))}
      </Column>
      {showsAll && <Text variant="caption">{t('vehicle.confirmRules')}</Text>}
      <Row wrap>
        {showsAll ? (
          <Button
            small
            look="outline"
            label={t('vehicle.addItem')}
            onPress={() =>
              navigation.navigate('ChecklistItem', { tripId: trip.id, section: 'papers' })
            }
            style={styles.button}
          />
        ) : (
          <Button
            small
            look="outline"
            label={t('vehicle.showAll', { all: papers.length })}
            onPress={() => setShowsAll(true)}
            style={styles.button}
          />
        )}
        {unlisted > 0 && (
          <Button
            small
            look="outline"
            label={t('vehicle.addToList', { unlisted })}
            onPress={() => attempt(addTheRest())}
            style={styles.button}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
