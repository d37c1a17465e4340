import { findActivePregnancy, findPostpartumPregnancy } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton, Panel, Row } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { useRecords } from '@hooks/useRecords';

/** The user's warning signs and blood pressure log, for a year after she gave birth. */
export function PostpartumCard() {
  const { t } = useTranslation('pregnancy');
  const { navigate } = useNavigation();
  const pregnancies = useRecords('pregnancies');
  const bornPregnancy = findPostpartumPregnancy(pregnancies, useCurrentDate());
  if (bornPregnancy === undefined) {
    return null;
  }
  // If she is pregnant again within the year, the signs and readings are the new pregnancy's.
  const pregnancyId = (findActivePregnancy(pregnancies) ?? bornPregnancy).id;
  return (
    <Panel title={t('postpartum.title')}>
      <Row wrap>
        <ActionButton
          emphasis="neutral"
          icon={TriangleAlert}
          label={t('postpartum.warningSigns')}
          onPress={() => navigate('WarningSigns')}
          style={styles.button}
        />
        <ActionButton
          emphasis="neutral"
          icon={HeartPulse}
          label={t('postpartum.bloodPressure')}
          onPress={() => navigate('BloodPressure', { pregnancyId })}
          style={styles.button}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
