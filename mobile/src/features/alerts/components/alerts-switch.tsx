import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { SwitchRow } from '@/components/form';
import { Button, Notice } from '@/components/ui';
import { turnAlertsOff, turnAlertsOn, useAlerts } from '../state';

export function AlertsSwitch() {
  const { t } = useTranslation(['alerts', 'common']);
  const { isOn, isBlocked } = useAlerts();
  return (
    <>
      <SwitchRow
        label={t('title')}
        hint={t('hint')}
        value={isOn}
        onChange={(on) => (on ? turnAlertsOn(t('title')) : turnAlertsOff())}
      />
      {isOn && isBlocked && (
        <Notice title={t('blocked')} detail={t('blockedDetail')}>
          <Button kind="link" label={t('common:openSettings')} onPress={() => Linking.openSettings()} />
        </Notice>
      )}
    </>
  );
}
