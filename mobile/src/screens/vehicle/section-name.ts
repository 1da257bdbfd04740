import { CHECKLIST_SECTIONS } from '@sulear/core/checklist';
import { i18n } from '../../i18n';

export function sectionName(section: string): string {
  const standard = CHECKLIST_SECTIONS.find(key => key === section);
  return standard ? i18n.t(`vehicle.sections.${standard}`) : section;
}
