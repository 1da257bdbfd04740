import type { Travel } from '@sulear/core/itinerary';
import type { ReactNode } from 'react';
import { DrawerTitle } from '../../../components/map/DrawerTitle';
import { useFitsAsTitle } from '../../../components/map/use-fits-as-title';
import { DistanceBadge } from '../../../components/trips/DistanceBadge';
import { Column } from '../../../components/ui/Column';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { facts, unbroken } from '../../../i18n/route-words';

interface RoadHeaderProps {
  title: string;
  when?: string;
  travel: Travel;
  approximate: boolean;
  roads?: string[];
}

// The gutters and a Back button.
const BESIDE_TITLE = 80;

export function RoadHeader({
  title,
  when,
  travel,
  approximate,
  roads,
}: RoadHeaderProps): ReactNode {
  const format = useFormat();
  const isShort = useFitsAsTitle(title, BESIDE_TITLE);
  return (
    <DrawerTitle>
      <Column gap="xs">
        {when ? <Text variant="section">{when}</Text> : null}
        <Text role="heading" variant={isShort ? 'drawerTitle' : 'button'} numberOfLines={2}>
          {title}
        </Text>
        <Row testID="road-travel">
          <DistanceBadge km={travel.km} approximate={approximate} />
          <Text variant="caption" grow>
            {facts(format.duration(travel.minutes), roads?.map(unbroken).join(', '))}
          </Text>
        </Row>
      </Column>
    </DrawerTitle>
  );
}
