import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../components/Screen';
import { EmptyState } from '../../components/States';

/** Takes the place of a member's screen when they delete their account. */
export function MemberGoneScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('common.formerMember')}>
      <EmptyState icon={UserX} title={t('common.refusals.memberGone')} />
    </ScrollScreen>
  );
}
