import { useNavigation } from '@react-navigation/native';
import { statusOf } from '@sulear/core/itinerary';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Backdrop } from '../../../components/map/Backdrop';
import { FloatingCard } from '../../../components/map/FloatingCard';
import { attempt, showToast } from '../../../components/ui/feedback';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useToday } from '../../../platform/today';
import { space } from '../../../theme';
import { exportCsv, shareDays } from '../../export';
import { exportTrip } from '../../import';
import {
  canReopen,
  duplicateTrip,
  endTrip,
  reopenTrip,
  showTrip,
  type TripView,
} from '../../trips';
import { CloseMenu, MenuItem } from './MenuItem';

interface TripMenuProps extends TripView {
  onClose: () => void;
}

export function TripMenu({ content, itinerary, onClose }: TripMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: tripId, name } = content.trip;
  const underWay = statusOf(content, useToday()) === 'active';
  const hasStops = itinerary.stops.length > 0;
  const [isExporting, setExporting] = useState(false);

  async function duplicate(): Promise<void> {
    const copyId = await duplicateTrip(content);
    if (copyId) {
      showTrip(copyId);
      showToast({ message: t('trips.duplicated') });
    }
  }

  if (isExporting) {
    return (
      <Menu name={t('exporting.title')} onClose={onClose}>
        <MenuItem
          icon="message-text-outline"
          label={t('exporting.text')}
          onPress={() => attempt(shareDays({ content, itinerary }))}
        />
        <MenuItem
          icon="table"
          label={t('exporting.csv')}
          onPress={() => attempt(exportCsv({ content, itinerary }))}
        />
        <MenuItem
          icon="map-marker-path"
          label={t('routeFiles.export')}
          onPress={() => attempt(exportTrip(content, itinerary))}
        />
      </Menu>
    );
  }
  return (
    <Menu name={name} onClose={onClose}>
      <MenuItem
        icon="pencil-outline"
        label={t('trips.editTrip')}
        onPress={() => navigation.navigate('TripForm', { tripId })}
      />
      <MenuItem
        icon="account-multiple-outline"
        label={t('companions.title')}
        onPress={() => navigation.navigate('Companions', { tripId })}
      />
      {hasStops && (
        <MenuItem
          icon="tune-variant"
          label={t('routeOptions.title')}
          onPress={() => navigation.navigate('RouteOptions', { tripId })}
        />
      )}
      {hasStops && (
        <MenuItem
          hasMore
          icon="export-variant"
          label={t('exporting.title')}
          onPress={() => setExporting(true)}
        />
      )}
      {hasStops && (
        <MenuItem
          icon="content-copy"
          label={t('trips.duplicate')}
          onPress={() => attempt(duplicate())}
        />
      )}
      {underWay && (
        <MenuItem
          icon="flag-checkered"
          label={t('trips.end')}
          onPress={() => attempt(endTrip(content.trip))}
        />
      )}
      {canReopen(content) && (
        <MenuItem
          icon="restore"
          label={t('trips.reopen')}
          onPress={() => attempt(reopenTrip(content.trip))}
        />
      )}
    </Menu>
  );
}

interface MenuProps {
  name: string;
  onClose: () => void;
  children: ReactNode;
}

function Menu({ name, onClose, children }: MenuProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CloseMenu value={onClose}>
      <Backdrop onPress={onClose} />
      <FloatingCard onClose={onClose} accessibilityViewIsModal style={styles.menu}>
        <Row>
          <Text variant="section" numberOfLines={2} grow>
            {name}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
      </FloatingCard>
    </CloseMenu>
  );
}

const styles = StyleSheet.create({
  menu: {
    zIndex: 1,
    maxHeight: '75%',
    gap: 0,
    paddingTop: space.s,
    paddingRight: space.s,
    paddingLeft: space.gutter,
  },
});
