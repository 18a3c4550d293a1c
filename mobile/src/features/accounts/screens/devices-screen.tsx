import { routes, type Device } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { IconCircle, ListScreen, Pill, RowCard, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useList } from '@/hooks/use-read';
import { useAction } from '@/hooks/use-save';

export function DevicesScreen() {
  const { t } = useTranslation('accounts');
  const format = useFormat();
  const { run } = useAction();
  const kindOf = ({ kind }: Device) => kind ?? t('unknownDevice');
  const revoke = (device: Device) =>
    run((send) => send(routes.revokeDevice, { id: device.id }), {
      question: {
        icon: 'phone-portrait-outline',
        title: t('revokeDevice', { device: kindOf(device) }),
        detail: t('revokeDeviceDetail'),
        confirmLabel: t('signOut'),
      },
      done: t('deviceRevoked'),
    });
  return (
    <ListScreen
      title={t('devices')}
      list={useList(routes.listDevices, {})}
      lead={<Text kind="small">{t('devicesHint')}</Text>}
      empty={{ icon: 'phone-portrait-outline', title: t('devices') }}
      row={(device) => (
        <RowCard
          lead={<IconCircle name="phone-portrait-outline" tone="blue" />}
          title={kindOf(device)}
          detail={t('lastUsed', { time: format.dateTime(device.lastUsedAt) })}
          pills={device.current && <Pill tone="green" label={t('thisDevice')} />}
          onPress={device.current ? undefined : () => revoke(device)}
        />
      )}
    />
  );
}
