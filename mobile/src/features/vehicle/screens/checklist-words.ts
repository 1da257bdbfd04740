import { CHECKLIST_SECTIONS, type SuggestionKey } from '@sulear/core/checklist';
import type { ChecklistItem } from '@sulear/core/records';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import { i18n } from '../../../i18n';
import { suggestedItems } from '../suggestion-strings';

export function sectionName(section: string): string {
  const standard = CHECKLIST_SECTIONS.find(key => key === section);
  return standard ? i18n.t(`vehicle.sections.${standard}`) : section;
}

/** A suggested item follows the app's language, unless it was renamed or a newer version suggested it. */
export function itemTitle({ suggestion, title, renamed }: ChecklistItem): string {
  return suggestion && !renamed && Object.hasOwn(suggestedItems.en, suggestion)
    ? i18n.t(`suggestedItems.${suggestion as SuggestionKey}`)
    : title;
}

/** On the checklist a paper starts with its country, which a border's heading has already named. */
export function paperTitle(key: SuggestionKey, countryName: string): string {
  return upperFirst(i18n.t(`suggestedItems.${key}`).replace(`${countryName}: `, ''));
}
