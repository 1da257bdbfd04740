import { StackActions } from '@react-navigation/native';
import { explainRefusal, type ImportedTrip } from '@sulear/core/route-file';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { attempt } from '../../../components/ui/feedback';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { Text } from '../../../components/ui/Text';
import { useLibrary } from '../../../data/library';
import { navigationRef } from '../../../platform/navigation-ref';
import { pickRouteFile, usePickedRouteFile, useRouteReading } from '../store';
import { ImportForm } from './ImportForm';
import { ImportSummary } from './ImportSummary';
import { UnreadFile } from './UnreadFile';

const NO_STOPS: ImportedTrip = { source: 'manual', name: '', stops: [] };
/** A download may have had ".txt" put after its own ending. */
const TABLE_OR_TEXT = /(?<!\.gpx|\.kml)\.(?:csv|tsv|txt|xlsx?|ods|numbers)$/i;
const READERS = ['Import', 'PastePreview'];

function showPicked(): void {
  const reader = TABLE_OR_TEXT.test(usePickedRouteFile.getState().file!.name)
    ? 'PastePreview'
    : 'Import';
  const isReading = READERS.includes(navigationRef.getCurrentRoute()?.name ?? '');
  navigationRef.dispatch((isReading ? StackActions.replace : StackActions.push)(reader, {}));
}

export function startImport(): Promise<boolean> {
  return attempt(pickRouteFile().then(picked => picked && showPicked()));
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const file = usePickedRouteFile(picked => picked.file)!;
  const [{ data: reading, error }, progress] = useRouteReading(file);
  const hasTrip = useLibrary(library => Object.keys(library).length > 0);

  if (reading?.outcome === 'read') {
    const { route } = reading;
    return (
      <ImportForm imported={route} places={route.places}>
        <ImportSummary route={route} />
      </ImportForm>
    );
  }

  if (reading?.outcome === 'refused' && reading.places && hasTrip) {
    return (
      <ImportForm imported={NO_STOPS} places={reading.places}>
        <Text>{t('routeFiles.near.tooMany', explainRefusal(reading).figures)}</Text>
      </ImportForm>
    );
  }

  function renderState(): ReactNode {
    if (error) {
      return <UnreadFile onPickAgain={startImport} />;
    }
    if (reading?.outcome === 'refused') {
      const { headline, figures } = explainRefusal(reading);
      const cause = t(`routeRefusals.causes.${reading.cause}`, figures);
      return (
        <EmptyState
          icon="file-alert-outline"
          title={t(`routeRefusals.headlines.${headline}`, figures)}
          message={reading.places ? `${cause} ${t('routeFiles.near.needsTrip')}` : cause}>
          <Button label={t('routeFiles.another')} onPress={startImport} />
        </EmptyState>
      );
    }
    const label = t('routeFiles.reading', { name: file.name });
    return (
      <EmptyState icon="file-import-outline" message={label}>
        <ProgressBar label={label} share={progress} />
      </EmptyState>
    );
  }

  return (
    <Screen title={t('routeFiles.import')} leave="close">
      <ScrollContent>{renderState()}</ScrollContent>
    </Screen>
  );
}
