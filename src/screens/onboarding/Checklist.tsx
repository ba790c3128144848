import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { firstStepsOf, isNewcomer, type FirstStep } from '../../../domain/account/firstSteps';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Tick } from '../../components/Toggles';
import { useSession } from '../../context/session';
import { useTeam } from '../../context/team';
import { useScreenSelector, useStoreSelector } from '../../hooks/useStore';
import { keptValue } from '../../store/kept';
import { selectLeads } from '../../store/selectors/leads';

const isDismissed = keptValue('isChecklistDismissed', false);

export function Checklist() {
  const { me } = useTeam();
  const isHidden = useStoreSelector(isDismissed.select) || !isNewcomer(me, Date.now());
  return isHidden ? null : <Steps />;
}

function Steps() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const { me, members } = useTeam();
  const leads = useScreenSelector(selectLeads);
  const steps = firstStepsOf(me, members, leads);
  const done = steps.filter(step => step.isDone).length;
  if (done === steps.length) return null;

  function begin({ name }: FirstStep) {
    const [newest] = leads;
    if (name === 'import') navigation.navigate('Import');
    else if (name === 'invite') navigation.navigate('Invite');
    else if (name === 'addLead' || !newest) navigation.navigate('LeadForm');
    else navigation.navigate('Lead', { leadId: newest.id });
  }

  return (
    <Card
      title={t('firstSteps.title', { done, total: steps.length })}
      action={
        <IconButton
          bare
          icon={X}
          label={t('firstSteps.dismiss')}
          onPress={() => store.dispatch(isDismissed.set(true))}
        />
      }
    >
      <Column>
        {steps.map(step => (
          <ListRow
            key={step.name}
            start={<Tick round isChecked={step.isDone} />}
            title={t(`firstSteps.${step.isDone ? 'done' : 'toDo'}.${step.name}`)}
            onPress={step.isDone ? undefined : () => begin(step)}
          />
        ))}
      </Column>
    </Card>
  );
}
