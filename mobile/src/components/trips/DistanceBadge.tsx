import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { Badge } from '../ui/Badge';

interface DistanceBadgeProps {
  km: number;
  approximate: boolean;
}

export function DistanceBadge({ km, approximate }: DistanceBadgeProps): ReactNode {
  const { t } = useTranslation();
  const distance = useFormat().km(km);
  return approximate ? (
    <Badge tone="warning" label={t('routeWords.approx', { km: distance })} />
  ) : (
    <Badge tone="distance" label={distance} />
  );
}
