import { limits, routes } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { FieldError, useField } from '@/components/form';
import { Button, Notice } from '@/components/ui';
import type { useSave } from '@/hooks/use-save';
import { useScope } from '@/hooks/use-scope';
import { describeFailure, type FailureText } from '@/i18n/failures';
import { choosePhoto } from '../photos/choose-photo';
import type { ProductFormProps } from '../product-form';
import { ProductPhoto } from './product-photo';

export function PhotoField({ form, upload }: ProductFormProps & { upload: ReturnType<typeof useSave> }) {
  const { t } = useTranslation(['catalog', 'common', 'errors']);
  const { brandId } = useScope();
  const { value, onChange, error } = useField({ form, name: 'photoUrl' });
  const [isDenied, setIsDenied] = useState(false);
  const [failure, setFailure] = useState<FailureText>();
  const url = typeof value === 'string' ? value : null;

  async function choose() {
    setFailure(undefined);
    const file = await choosePhoto().catch(() => setFailure({ title: t('photoUnreadable') }));
    setIsDenied(file === 'denied');
    if (typeof file !== 'object') return;
    if (file.size > limits.photoBytes) return setFailure({ title: t('errors:photo_too_large') });
    const fail = (error?: unknown) => setFailure(describeFailure(error, t('common:saveFailed')));
    await upload.save({
      work: (send) => send(routes.uploadPhoto, { brandId, file }),
      onSaved: ({ photoUrl }) => onChange(photoUrl),
      onSavedWithoutReply: fail,
      onFailed: fail,
    });
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-4">
        <ProductPhoto url={url} side={96} />
        <View className="flex-1">
          <Button kind="outline" label={t(url ? 'changePhoto' : 'addPhoto')} busy={upload.isSaving} onPress={choose} />
          {url ? <Button kind="link" label={t('removePhoto')} onPress={() => onChange(null)} /> : null}
        </View>
      </View>
      <FieldError error={error} />
      {failure && <Notice tone="red" {...failure} />}
      {isDenied && (
        <Notice title={t('photosDenied')} detail={t('photosDeniedDetail')}>
          <Button kind="link" label={t('common:openSettings')} onPress={() => Linking.openSettings()} />
        </Notice>
      )}
    </View>
  );
}
