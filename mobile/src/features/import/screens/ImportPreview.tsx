import type { ImportedRoute } from '@sulear/core/route-file';
import type { ReactNode } from 'react';
import { ImportForm } from './ImportForm';
import { ImportSummary } from './ImportSummary';

interface ImportPreviewProps {
  route: ImportedRoute;
}

export function ImportPreview({ route }: ImportPreviewProps): ReactNode {
  return (
    <ImportForm imported={route} places={route.places}>
      <ImportSummary route={route} />
    </ImportForm>
  );
}
