import type { ReactNode } from 'react';
import { Screen } from '../../components/ui/Screen';

export function FeedScreen(): ReactNode {
  return <Screen title="Feed">{null}</Screen>;
}
