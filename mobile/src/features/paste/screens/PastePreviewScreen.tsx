import { useNavigation, useRoute, type StaticScreenProps } from '@react-navigation/native';
import { MAX_STOPS } from '@sulear/core/records';
import { MAX_ROUTE_FILE_BYTES } from '@sulear/core/route-file';
import type { WrittenRefusal, WrittenTrip } from '@sulear/core/written-trip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ErrorState } from '../../../components/ui/ErrorState';
import { FailureNotice } from '../../../components/ui/FailureNotice';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { Skeleton } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import type { PickedFile } from '../../../platform/pick-file';
import { startImport, UnreadFile, usePickedRouteFile } from '../../import';
import { useMatches, useWriting } from '../reading';
import { PastePreview } from './PastePreview';

type Params = { text?: string; tripId?: string };

/** With no text, it reads the file that was picked. */
export function PastePreviewScreen({ route }: StaticScreenProps<Params>): ReactNode {
  const file = usePickedRouteFile(picked => picked.file);
  return <Reading key={file?.id} source={route.params.text ?? file!} />;
}

function Reading({ source }: { source: string | PickedFile }): ReactNode {
  const { data: reading, error } = useWriting(source);
  const isFile = typeof source !== 'string';
  if (!reading) {
    return <Waiting>{error && <UnreadFile onPickAgain={startImport} />}</Waiting>;
  }
  return 'refusal' in reading ? (
    <Refusal {...reading} isFile={isFile} />
  ) : (
    <Matching written={reading} isFile={isFile} />
  );
}

function Matching({ written, isFile }: { written: WrittenTrip; isFile: boolean }): ReactNode {
  const { t } = useTranslation();
  const { data, error, errorUpdateCount, isFetching, refetch } = useMatches(written);
  const { tripId } = useRoute().params as Params;
  if (!data) {
    return <Waiting>{error && <ErrorState error={error} onRetry={refetch} />}</Waiting>;
  }
  const placed = data.visits.filter(visit => visit.place).length;
  // With nothing saved to show, a list of lines that are not found yet would only alarm.
  if (placed === 0 && isFetching && errorUpdateCount === 0) {
    return <Waiting />;
  }
  if (placed > MAX_STOPS) {
    return <Refusal refusal="tooManyStops" isFile={isFile} />;
  }
  return (
    <PastePreview title={written.title} tripId={tripId} {...data}>
      {data.isPartial && isFetching && <Notice icon="timer-sand" message={t('paste.awaited')} />}
      {data.isPartial && !isFetching && (
        <FailureNotice error={error} withNoSignal={t('paste.unreached')} onRetry={refetch} />
      )}
    </PastePreview>
  );
}

function Refusal({ refusal, isFile }: { refusal: WrittenRefusal; isFile: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const figures = { stops: MAX_STOPS, megabytes: MAX_ROUTE_FILE_BYTES / 2 ** 20 };
  return (
    <Waiting>
      <EmptyState
        icon="text-search"
        title={t(refusal === 'noPlaces' ? 'paste.noPlaces' : 'paste.unread')}
        message={t(`paste.refusals.${refusal}`, figures)}>
        <Button
          label={t(isFile ? 'routeFiles.another' : 'paste.edit')}
          onPress={isFile ? startImport : () => navigation.goBack()}
        />
      </EmptyState>
    </Waiting>
  );
}

/** The screen until there is something to preview. */
function Waiting({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('paste.check')} leave="close">
      <ScrollContent>
        {children ?? (
          <>
            <Text>{t('paste.finding')}</Text>
            <Skeleton cards={3} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
