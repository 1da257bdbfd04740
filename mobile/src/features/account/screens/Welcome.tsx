import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { RoadSouth } from '../../../components/ui/RoadSouth';
import { Text } from '../../../components/ui/Text';
import { useContentPadding } from '../../../components/ui/use-content-padding';
import { space } from '../../../theme';

interface WelcomeProps {
  cancelled: boolean;
  onSignIn: () => void;
}

export function Welcome({ cancelled, onSignIn }: WelcomeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column grow>
      <View style={styles.picture}>
        <RoadSouth />
      </View>
      <Column gap="m" style={useContentPadding()}>
        <Text
          role="heading"
          variant="screenTitle"
          color="onShell"
          maxFontSizeMultiplier={1.2}
          style={styles.name}>
          Sulear
        </Text>
        <Text variant="field" color="onShellMuted" style={styles.tagline}>
          {t('signIn.tagline')}
        </Text>
        {cancelled && (
          <Text role="alert" variant="strong" color="warningOnShell">
            {t('signIn.cancelled')}
          </Text>
        )}
        <Button look="white" label={t('signIn.signIn')} onPress={onSignIn} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1 },
  name: { fontSize: 48, lineHeight: 52, letterSpacing: -1.5 },
  tagline: { marginBottom: space.m },
});
