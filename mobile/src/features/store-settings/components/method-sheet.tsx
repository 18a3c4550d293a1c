import { paymentMethodTypes, routes, type PaymentMethod } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeleteButton, FormChips, FormSheet, FormText } from '@/components/form';
import { Button, Fact, Text } from '@/components/ui';
import { useRecordForm } from '@/hooks/use-record-form';
import { useAction } from '@/hooks/use-save';

interface ActionsProps {
  method: PaymentMethod;
  onToggled: () => void;
  onDeleted: () => void;
}

function MethodActions({ method: { id, name, enabled, used }, onToggled, onDeleted }: ActionsProps) {
  const { t } = useTranslation(['storeSettings', 'common']);
  const { run, isSaving } = useAction();
  const toggle = () =>
    run((send) => send(routes.updatePaymentMethod, { id, enabled: !enabled }), {
      done: t('common:saved'),
      onSaved: onToggled,
    });
  return (
    <View className="gap-2">
      <View className="flex-row gap-3">
        <Button
          kind="outline"
          className="flex-1"
          label={t(enabled ? 'disable' : 'enable')}
          disabled={isSaving}
          onPress={toggle}
        />
        {!used && (
          <DeleteButton
            className="flex-1"
            label={t('common:delete')}
            question={{ title: t('deleteNamed', { name }), detail: t('deleteDetail') }}
            remove={(send) => send(routes.deletePaymentMethod, { id })}
            done={t('methodDeleted')}
            onDeleted={onDeleted}
          />
        )}
      </View>
      {used && <Text kind="caption">{t('usedHint')}</Text>}
    </View>
  );
}

export function MethodSheet({
  storeId,
  method,
  onClose,
}: {
  storeId: string;
  method?: PaymentMethod;
  onClose: () => void;
}) {
  const { t } = useTranslation(['storeSettings', 'common']);
  const form = useRecordForm({
    schema: routes.createPaymentMethod.input,
    record: method,
    valuesOf: (saved) => ({ storeId, name: saved?.name ?? '', type: saved?.type ?? 'card_terminal' }),
    save: (valid, send, onlyChanged) =>
      method ? send(routes.updatePaymentMethod, onlyChanged(valid)) : send(routes.createPaymentMethod, valid),
    done: t('common:saved'),
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title={t(method ? 'editMethod' : 'addMethod')} onClose={onClose}>
      <FormText form={form} name="name" label={t('common:name')} />
      {method?.used ? (
        <Fact label={t('type')} value={t(`types.${method.type}`)} />
      ) : (
        <FormChips
          form={form}
          name="type"
          label={t('type')}
          options={paymentMethodTypes.map((value) => ({ value, label: t(`types.${value}`) }))}
        />
      )}
      {/* A name that is typed but not yet saved keeps the sheet open. */}
      {method && <MethodActions method={method} onToggled={() => form.isDirty || onClose()} onDeleted={onClose} />}
    </FormSheet>
  );
}
