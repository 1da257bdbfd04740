import { tripOfVisits, type ChosenPlace, type Visit } from '@sulear/core/written-trip';
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { ImportForm } from '../../import';
import type { Matched } from '../reading';
import { VisitRow, type VisitRowProps } from './VisitRow';

interface PastePreviewProps extends Matched {
  title: string;
  tripId?: string;
  /** How the search stands. */
  children: ReactNode;
}

type ListedRow = VisitRowProps & { wasInDoubt: boolean };

/** Past these, only the rows that need a look show, until all are asked for. */
const FIRST_ROWS = 20;
const ROWS_PER_TURN = 6;
const MOST_NAMED = 5;

export function PastePreview({
  title,
  tripId,
  visits: matched,
  isPartial,
  children,
}: PastePreviewProps): ReactNode {
  const { t } = useTranslation();
  const [changed, setChanged] = useState<Record<string, Visit>>({});
  const visits = useMemo(
    () => matched.map(visit => changed[visit.key] ?? visit),
    [matched, changed],
  );
  const imported = useMemo(() => tripOfVisits(title, visits), [title, visits]);
  const onChoose = useCallback((visit: Visit, place: ChosenPlace | null) => {
    setChanged(earlier => ({ ...earlier, [visit.key]: { ...visit, place, fit: 'close' } }));
  }, []);

  const numbers = new Map(imported.keys.map((key, index) => [key, index + 1]));
  const rows = visits.map((visit, at): ListedRow => {
    const number = numbers.get(visit.key);
    const neighbour = visits[at - 1]?.place ?? visits[at + 1]?.place ?? undefined;
    return {
      visit,
      number,
      nights: number && imported.stops[number - 1]!.nights,
      neighbour,
      onChoose,
      wasInDoubt: matched[at]!.fit !== 'close',
    };
  });
  const unmatched = visits.flatMap(({ fit, name }) => (fit === 'none' && name ? `“${name}”` : []));
  const named = unmatched.slice(0, MOST_NAMED).join(', ');
  const more = unmatched.length - MOST_NAMED;
  const names = more > 0 ? t('paste.andMore', { names: named, more }) : named;

  return (
    <ImportForm imported={imported} title={t('paste.check')} intoTripId={tripId}>
      {children}
      {unmatched.length > 0 && (
        <Notice
          tone={isPartial ? 'neutral' : 'warning'}
          message={t('paste.unmatched', { count: unmatched.length, names })}
        />
      )}
      <Rows rows={rows} isChanged={Object.keys(changed).length > 0} />
    </ImportForm>
  );
}

/** A long plan's rows are drawn a few at a time, so that the screen stays alive. */
function Rows({ rows, isChanged }: { rows: ListedRow[]; isChanged: boolean }): ReactNode {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  // The form then asks before it is closed, as it does for typing.
  useEffect(
    () => void (isChanged && setValue('hasChoices', true, { shouldDirty: true })),
    [isChanged, setValue],
  );
  const [showsAll, setShowsAll] = useState(false);
  const [drawn, setDrawn] = useState(ROWS_PER_TURN);
  const shown = rows.filter(({ wasInDoubt }, at) => showsAll || at < FIRST_ROWS || wasInDoubt);
  const isDrawing = drawn < shown.length;
  useEffect(() => {
    const timer = isDrawing ? setTimeout(() => setDrawn(drawn + ROWS_PER_TURN), 0) : undefined;
    return () => clearTimeout(timer);
  }, [drawn, isDrawing]);

  return (
    <>
      <View>
        <Text variant="caption">{t('paste.tapToChange')}</Text>
        {shown.slice(0, drawn).map(row => (
          <VisitRow key={row.visit.key} {...row} />
        ))}
      </View>
      {shown.length < rows.length && (
        <Button
          small
          look="outline"
          label={t('paste.showAll', { count: rows.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
