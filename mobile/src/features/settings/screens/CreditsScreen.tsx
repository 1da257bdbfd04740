import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import { SettingsGroup } from './SettingsGroup';

const SOURCES = [
  ['roads', 'road-variant', 'https://www.openstreetmap.org/copyright'],
  ['tiles', 'layers-outline', 'https://openmaptiles.org/'],
  ['towns', 'city-variant-outline', 'https://www.geonames.org/'],
  ['coasts', 'earth', 'https://www.naturalearthdata.com/'],
  ['terrain', 'terrain', 'https://github.com/tilezen/joerd/blob/master/docs/attribution.md'],
  ['rates', 'cash-multiple', 'https://github.com/fawazahmed0/exchange-api'],
] as const;

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.credits')} leave="close">
      <ScrollContent>
        <SettingsGroup>
          {SOURCES.map(([source, icon, url]) => (
            <SettingsRow
              key={source}
              icon={icon}
              title={t(`about.${source}.title`)}
              detail={t(`about.${source}.text`)}
              onPress={() => Linking.openURL(url)}
            />
          ))}
        </SettingsGroup>
      </ScrollContent>
    </Screen>
  );
}
