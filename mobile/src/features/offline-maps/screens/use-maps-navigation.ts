import { useNavigation, type NavigationProp } from '@react-navigation/native';

type MapsNavigation = NavigationProp<{ OfflineMaps: { tripId: string }; SavedMaps: undefined }>;

/** Both My Trips and Settings hold these screens, so that Back leads where the traveller came from. */
export function useMapsNavigation(): MapsNavigation {
  return useNavigation<MapsNavigation>();
}
