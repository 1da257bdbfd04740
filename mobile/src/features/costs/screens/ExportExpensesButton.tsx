import type { TripView } from '@sulear/core/itinerary';
import { exportFileName } from '@sulear/core/route-file';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { attempt } from '../../../components/ui/feedback';
import { shareFile } from '../../../platform/share-file';
import { expensesCsv } from '../expenses-csv';

export function ExportExpensesButton(view: TripView): ReactNode {
  const { t } = useTranslation();
  const share = async (): Promise<void> =>
    shareFile({
      name: exportFileName(`${t('forecast.views.expenses')} ${view.content.trip.name}`, 'csv'),
      mimeType: 'text/csv',
      text: expensesCsv(view),
    });
  return (
    <Button
      small
      look="outline"
      icon="export-variant"
      label={t('expense.export')}
      onPress={() => attempt(share())}
    />
  );
}
