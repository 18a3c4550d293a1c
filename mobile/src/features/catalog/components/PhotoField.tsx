import { routes } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { FieldError, useField } from '@/components/form';
import { Button, Notice, toast } from '@/components/ui';
import type { useAction } from '@/hooks/useSave';
import { useScope } from '@/hooks/useScope';
import { choosePhoto } from '../photos/choosePhoto';
import type { ProductFormProps } from '../productForm';
import { ProductPhoto } from './ProductPhoto';

export function PhotoField({ form, upload }: ProductFormProps & { upload: ReturnType<typeof useAction> }) {
  const { t } = useTranslation(['catalog', 'common']);
  const { brandId } = useScope();
  const { value, onChange, error } = useField({ form, name: 'photoUrl' });
  const [isDenied, setIsDenied] = useState(false);
  const url = typeof value === 'string' ? value : null;

  async function choose() {
    const file = await choosePhoto().catch(() => toast({ tone: 'red', title: t('photoUnreadable') }));
    setIsDenied(file === 'denied');
    if (typeof file !== 'object') return;
    await upload.run(async (send) => onChange((await send(routes.uploadPhoto, { brandId, file })).photoUrl));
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
      {isDenied && (
        <Notice title={t('photosDenied')} detail={t('photosDeniedDetail')}>
          <Button kind="link" label={t('common:openSettings')} onPress={() => Linking.openSettings()} />
        </Notice>
      )}
    </View>
  );
}
