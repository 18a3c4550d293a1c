import { routes, type Product } from '@backoffice/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DefaultValues } from 'react-hook-form';
import { View } from 'react-native';
import { FormNumber, FormScreen, FormSwitch, FormText } from '@/components/form';
import { Button, Loaded, Notice, Screen, Section } from '@/components/ui';
import { useRead } from '@/hooks/use-read';
import { useRecordForm } from '@/hooks/use-record-form';
import { useSave } from '@/hooks/use-save';
import { useScope } from '@/hooks/use-scope';
import { useOpen, useParams } from '@/navigation/use-open';
import { AddonGroups } from '../components/addon-groups';
import { CategoryField } from '../components/category-field';
import { PhotoField } from '../components/photo-field';
import { RecipeSection } from '../components/recipe-section';
import { useChosenStore } from '../components/store-choice';
import { productFormSchema, trackingIn, valuesOfCopy, valuesOfProduct, type ProductValues } from '../product-form';
import { useSavedItems } from '../use-catalog';

function ProductForm({ product, blank = {} }: { product?: Product; blank?: DefaultValues<ProductValues> }) {
  const { t } = useTranslation(['catalog', 'common']);
  const { back, replace } = useOpen();
  const upload = useSave();
  const form = useRecordForm({
    schema: productFormSchema,
    together: [['tracksStock', 'trackStock']],
    record: product,
    valuesOf: (saved) => (saved ? valuesOfProduct(saved) : blank),
    save: (valid, send, onlyChanged) =>
      product ? send(routes.updateProduct, onlyChanged(valid)) : send(routes.createProduct, valid),
    done: t('common:saved'),
    onSaved: () => back(),
  });
  return (
    // Saving waits for the photo, which would otherwise be left out.
    <FormScreen
      form={{ ...form, isSaving: form.isSaving || upload.isSaving }}
      title={t(product ? 'editProduct' : 'addProduct')}
    >
      <Notice title={t('everyStore')} />
      <Section>
        <PhotoField form={form} upload={upload} />
        <FormText form={form} name="name" label={t('common:name')} />
        <CategoryField form={form} />
        <View className="flex-row flex-wrap gap-3">
          <View className="shrink grow-[2] basis-44">
            <FormNumber form={form} name="priceMinor" kind="money" label={t('price')} hint={t('priceHint')} />
          </View>
          <View className="shrink grow basis-28">
            <FormNumber form={form} name="taxRatePct" kind="percentage" label={t('taxRate')} />
          </View>
        </View>
        <View className="flex-row flex-wrap gap-3">
          {(['sku', 'barcode'] as const).map((code) => (
            <View key={code} className="shrink grow basis-36">
              <FormText form={form} name={code} label={t(code)} autoCapitalize="none" autoCorrect={false} />
            </View>
          ))}
        </View>
        <FormSwitch form={form} name="onlineVisible" label={t('onlineVisible')} hint={t('onlineVisibleHint')} />
        {product ? <FormSwitch form={form} name="active" label={t('forSale')} hint={t('forSaleHint')} /> : null}
      </Section>
      <AddonGroups form={form} />
      <RecipeSection form={form} />
      {product && (
        <Button
          kind="outline"
          icon="copy-outline"
          label={t('duplicate')}
          onPress={() => replace('ProductEdit', { copyOf: product.id })}
        />
      )}
    </FormScreen>
  );
}

function NewProduct({ categoryId }: { categoryId?: string }) {
  const { brandId } = useScope();
  const { store } = useChosenStore();
  const values = {
    brandId,
    categoryId,
    name: '',
    sku: null,
    barcode: null,
    taxRatePct: store?.defaultTaxRatePct,
    photoUrl: null,
    onlineVisible: true,
    itemId: null,
    ...trackingIn(),
    recipe: [],
    addonGroups: [],
  };
  return <ProductForm blank={values} />;
}

function CopiedProduct({ original }: { original: Product }) {
  const { t } = useTranslation('catalog');
  const { store } = useChosenStore('stock.edit');
  const isStocked = original.itemId !== null && original.recipe.length === 0;
  const [values] = useState(() => ({
    ...valuesOfCopy(original),
    name: t('copyName', { name: original.name }),
    ...trackingIn(isStocked ? store?.id : undefined),
  }));
  return <ProductForm blank={values} />;
}

function SavedProduct({ id, children }: { id: string; children: (product: Product) => ReactElement }) {
  const { t } = useTranslation('catalog');
  const product = useRead(routes.getProduct, { id });
  // Asked for beside the product, not after it.
  useSavedItems();
  if (!product.data)
    return (
      <Screen title={t('editProduct')}>
        <Loaded reading={product}>{() => null}</Loaded>
      </Screen>
    );
  return children(product.data);
}

export function ProductEditScreen() {
  const { id, categoryId, copyOf } = useParams<'ProductEdit'>();
  if (id) return <SavedProduct id={id}>{(product) => <ProductForm product={product} />}</SavedProduct>;
  if (copyOf) return <SavedProduct id={copyOf}>{(product) => <CopiedProduct original={product} />}</SavedProduct>;
  return <NewProduct categoryId={categoryId} />;
}
