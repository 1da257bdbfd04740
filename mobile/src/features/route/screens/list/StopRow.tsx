import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { stopName } from '../../../../components/trips/stop-name';
import { DragHandle } from './DragHandle';
import { StopCard } from './StopCard';
import type { StopOnRoute } from './StopSummary';
import type { Hand } from './use-stop-drag';

interface StopRowProps extends StopOnRoute {
  lifted: boolean;
  tools: ReactNode;
  hand: Hand;
  onToolsFor: (stopId: string | null) => void;
}

/** Every edit plans each stop anew, and leaves most as they were. */
function isSameRow(
  { planned, ...rest }: StopRowProps,
  { planned: next, ...nextRest }: StopRowProps,
): boolean {
  return shallow(planned, next) && shallow(rest, nextRest);
}

export const StopRow = memo(function StopRow({
  hand,
  onToolsFor,
  ...card
}: StopRowProps): ReactNode {
  const { t } = useTranslation();
  const { planned, tools } = card;
  return (
    <StopCard
      {...card}
      handle={
        <DragHandle
          label={t('route.reorder', { name: stopName(planned) })}
          expanded={Boolean(tools)}
          onTap={() => onToolsFor(tools ? null : planned.stop.id)}
          onLift={() => hand.lift(planned)}
          onDrag={travel => hand.drag(travel)}
          onDrop={cancelled => hand.drop(cancelled)}
        />
      }
    />
  );
}, isSameRow);
