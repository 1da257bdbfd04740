import type { Language } from '@sulear/core/money';
import { z } from 'zod';
import { create } from 'zustand';
import { setApiLanguage } from '../../data/api/client';
import { i18n } from '../../i18n';
import { preference } from '../../platform/preferences';

const choiceSchema = z.enum(['phone', 'pt', 'en']);
export type LanguageChoice = z.infer<typeof choiceSchema>;

const savedChoice = preference('language', choiceSchema);

export const useLanguageChoice = create<LanguageChoice>(() => 'phone');

function phoneLanguage(): Language {
  return Intl.DateTimeFormat().resolvedOptions().locale.startsWith('pt') ? 'pt' : 'en';
}

async function speak(choice: LanguageChoice): Promise<void> {
  const language = choice === 'phone' ? phoneLanguage() : choice;
  useLanguageChoice.setState(choice, true);
  setApiLanguage(language);
  await i18n.changeLanguage(language);
}

export async function resumeLanguage(): Promise<void> {
  await speak((await savedChoice.read()) ?? 'phone');
}

export async function chooseLanguage(choice: LanguageChoice): Promise<void> {
  await savedChoice.save(choice);
  await speak(choice);
}
