import { MODES } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BrandMark } from '@components/BrandMark';
import { ActionButton, Column, ListPanel, ListRow, Screen, Typography } from '@components/ui';
import { useSessionState } from '@hooks/useServices';
import { SIZE } from '@theme/metrics';
import { MODE_OPTIONS } from './modeOptions';

export function ChooseModeScreen() {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const signOut = useSessionState((state) => state.signOut);
  return (
    <Screen kind="root">
      <Column align="center" justify="center" gap="small" style={styles.introduction}>
        <BrandMark size={SIZE.mainButton} />
        <Typography variant="title" role="heading" align="center">
          {t('title')}
        </Typography>
        <Typography tone="textSoft" align="center">
          {t('intro')}
        </Typography>
      </Column>
      <ListPanel>
        {MODES.map((mode) => {
          const { setupRoute, ...appearance } = MODE_OPTIONS[mode];
          return (
            <ListRow
              key={mode}
              {...appearance}
              title={t(`${mode}.title`)}
              summary={t(`${mode}.summary`)}
              onPress={() => navigation.navigate(setupRoute)}
            />
          );
        })}
      </ListPanel>
      <ListPanel>
        <ListRow
          icon={Users}
          accent="diaper"
          title={t('invite.title')}
          summary={t('invite.summary')}
          onPress={() => navigation.navigate('AcceptInvite')}
        />
      </ListPanel>
      <ActionButton emphasis="plain" label={t('signOut')} onPress={signOut} />
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { flexGrow: 1 } });
