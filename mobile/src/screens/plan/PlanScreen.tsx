import type { ReactNode } from 'react';
import { Screen } from '../../components/ui/Screen';

export function PlanScreen(): ReactNode {
  return <Screen title="Plan">{null}</Screen>;
}
