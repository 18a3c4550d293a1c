import { routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { useParams } from '@/navigation/useOpen';
import { ShiftForm } from '../components/ShiftForm';

export const NewShiftScreen = () => <ShiftForm day={useParams<'NewShift'>().day} />;

export function EditShiftScreen() {
  const { t } = useTranslation('shifts');
  const shift = useRead(routes.getShift, { id: useParams<'EditShift'>().id });
  if (shift.data) return <ShiftForm shift={shift.data} />;
  return (
    <Screen title={t('editShift')}>
      <Loaded reading={shift}>{() => null}</Loaded>
    </Screen>
  );
}
