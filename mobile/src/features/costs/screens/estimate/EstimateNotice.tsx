import type { Estimate } from '@sulear/core/estimate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/ui/Notice';

interface EstimateNoticeProps {
  estimate: Estimate;
}

/** Says so when there is no route to price, or only a rough one. */
export function EstimateNotice({ estimate }: EstimateNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (estimate.countries.length === 0) {
    return <Notice message={t('estimate.noRoute')} />;
  }
  return estimate.atLeast && <Notice tone="warning" message={t('estimate.approximate')} />;
}
