import { getGestation, POST_TERM_START_DAYS, type Pregnancy } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import BabyIcon from 'lucide-react-native/icons/baby';
import { useTranslation } from 'react-i18next';
import { ActionButton, Panel, Typography } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';

/** The "Had the baby" button, which becomes a question from 42w 0d. */
export function BirthPrompt({ pregnancy }: { pregnancy: Pregnancy }) {
  const { t } = useTranslation('pregnancy');
  const { navigate } = useNavigation();
  const { gestationDays } = getGestation(pregnancy.dueDate, useCurrentDate());
  const isPostTerm = gestationDays >= POST_TERM_START_DAYS;
  const button = (
    <ActionButton
      main={isPostTerm}
      icon={BabyIcon}
      label={t('birth.title', { count: pregnancy.fetusCount ?? 1 })}
      onPress={() => navigate('Birth')}
    />
  );
  return isPostTerm ? (
    <Panel title={t('birth.prompt.title')}>
      <Typography variant="detail" tone="textSoft">
        {t('birth.prompt.message')}
      </Typography>
      {button}
    </Panel>
  ) : (
    button
  );
}
