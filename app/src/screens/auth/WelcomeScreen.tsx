import MoonStar from 'lucide-react-native/icons/moon-star';
import Pointer from 'lucide-react-native/icons/pointer';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { BrandMark } from '@components/BrandMark';
import { FeatureRow } from '@components/FeatureRow';
import { ActionButton, Column, Notice, Screen, Typography } from '@components/ui';
import { useSessionState } from '@hooks/useServices';
import type { SignedOutRouteProps } from '@navigation/types';
import { useInviteIntent } from '@store/inviteIntentStore';

const FEATURES = [
  { key: 'logging', icon: Pointer, accent: 'feed' },
  { key: 'night', icon: MoonStar, accent: 'sleep' },
  { key: 'sharing', icon: Users, accent: 'diaper' },
] as const;

const MARK_HEIGHT_FRACTION = 0.17;

export function WelcomeScreen({ navigation }: SignedOutRouteProps<'Welcome'>) {
  const { t } = useTranslation(['auth', 'common']);
  const { height } = useWindowDimensions();
  const isExpired = useSessionState((state) => state.expiredEmail !== undefined);

  function startSignIn(hasInvite: boolean) {
    useInviteIntent.setState(hasInvite);
    navigation.navigate('SignInEmail');
  }

  const footer = (
    <>
      <ActionButton main label={t('getStarted')} onPress={() => startSignIn(false)} />
      <ActionButton emphasis="plain" label={t('haveInvite')} onPress={() => startSignIn(true)} />
    </>
  );
  return (
    <Screen kind="root" header={isExpired && <Notice message={t('expired')} />} footer={footer}>
      <Column justify="center" gap="large" style={styles.content}>
        <Column align="center" gap="small">
          <BrandMark size={height * MARK_HEIGHT_FRACTION} />
          <Typography variant="hero" role="heading">
            {t('common:appName')}
          </Typography>
          <Typography tone="textSoft" align="center">
            {t('tagline')}
          </Typography>
        </Column>
        <Column gap="small" style={styles.features}>
          {FEATURES.map(({ key, icon, accent }) => (
            <FeatureRow key={key} icon={icon} accent={accent} label={t(`features.${key}`)} />
          ))}
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  features: { alignSelf: 'center', maxWidth: '100%' },
});
