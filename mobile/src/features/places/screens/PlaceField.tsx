import type { Itinerary } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fieldBox, FieldFrame, type FieldProps } from '../../../components/form/FieldFrame';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { PickedPlace } from '../search';
import { coordinatesText } from './coordinates-text';
import { pickPlace, type PlaceRequest } from './pick-place';

interface PlaceFieldProps extends FieldProps, Pick<PlaceRequest, 'near' | 'among'> {
  /** The route to show while picking. */
  itinerary?: Itinerary;
  /** For the fields that follow the place, such as its name and country. */
  onPick?: (place: PickedPlace) => void;
}

/** Holds a point, or null. */
export function PlaceField({
  name,
  itinerary,
  near,
  among,
  onPick,
  ...frame
}: PlaceFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const text = field.value ? coordinatesText(field.value) : t('places.choose');

  async function pick(): Promise<void> {
    const place = await pickPlace({
      title: frame.label,
      itinerary,
      around: field.value ?? undefined,
      near,
      among,
    });
    if (place) {
      field.onChange({ lat: place.lat, lon: place.lon });
      onPick?.(place);
    }
  }

  return (
    <FieldFrame
      {...frame}
      problem={fieldState.error && (field.value ? fieldState.error.message : 'required')}>
      <Touchable
        aria-label={`${frame.label}: ${text}`}
        onPress={pick}
        style={[fieldBox.resting, fieldState.error && fieldBox.invalid]}>
        <Icon name="map-marker-outline" color="muted" size={20} />
        <Text variant="field" color={field.value ? 'heading' : 'muted'} grow>
          {text}
        </Text>
        <Icon name="chevron-right" color="muted" />
      </Touchable>
    </FieldFrame>
  );
}
