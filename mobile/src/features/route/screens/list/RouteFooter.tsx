import { useNavigation } from '@react-navigation/native';
import type { Estimate } from '@sulear/core/estimate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/ui/Button';
import { Column } from '../../../../components/ui/Column';
import { Notice } from '../../../../components/ui/Notice';
import { space } from '../../../../theme';
import { ClosureNotice, closuresOf } from '../../../crossings';
import type { TripView } from '../../../trips';
import { CountrySummary } from './CountrySummary';

interface RouteFooterProps extends TripView {
  costs: Estimate;
}

export function RouteFooter({ content, itinerary, costs }: RouteFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listed = itinerary.legs.flatMap(closuresOf);
  return (
    <Column gap="m" style={styles.footer}>
      {itinerary.closures
        .filter(closure => !listed.includes(closure))
        .map(closure => (
          <ClosureNotice key={closure.id} closure={closure} />
        ))}
      {itinerary.legs.length === 0 ? (
        <Notice
          icon="map-marker-plus-outline"
          message={t(itinerary.stops.length === 0 ? 'route.empty' : 'route.next')}
        />
      ) : (
        <>
          <CountrySummary itinerary={itinerary} costs={costs} />
          <Button
            look="outline"
            icon="tune-variant"
            label={t('routeOptions.title')}
            onPress={() => navigation.navigate('RouteOptions', { tripId: content.trip.id })}
          />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: space.l } });
