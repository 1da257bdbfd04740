import { useNavigation } from '@react-navigation/native';
import { pinAt } from '../../../components/map/stop-pins';
import type { MapContext, MapExtra } from '../../trips';

/** On the Route segment, a tap on a pin opens its stop. */
export function useStopPinTaps({ content, segment }: MapContext): MapExtra {
  const navigation = useNavigation();
  return {
    overlays: [],
    onPress: features => {
      const stopId = segment === 'route' && pinAt(features).stopId;
      if (stopId) {
        navigation.navigate('Stop', { tripId: content.trip.id, stopId });
      }
      return Boolean(stopId);
    },
  };
}
