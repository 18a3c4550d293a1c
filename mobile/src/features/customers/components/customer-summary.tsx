import type { FullCustomer } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact, Figure, Figures, Section, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';

/** The server leaves out the figures that the person may not see. */
export function CustomerSummary({ customer }: { customer: FullCustomer }) {
  const { t } = useTranslation(['customers', 'common']);
  const { money, number, dateTime, person } = useFormat();
  const { points, visitCount, totalSpendMinor, latestAdjustments = [] } = customer;
  return (
    <>
      <Section title={customer.name}>
        {(['phone', 'email'] as const).map((field) => (
          <Fact key={field} label={t(`common:${field}`)} value={customer[field] ?? '–'} />
        ))}
        <Fact label={t('marketingConsent')} value={t(customer.marketingConsent ? 'yes' : 'no')} />
        {customer.notes ? (
          <View className="gap-1">
            <Text kind="small">{t('common:notes')}</Text>
            <Text selectable>{customer.notes}</Text>
          </View>
        ) : null}
      </Section>
      <Figures>
        <Figure icon="star" tone="amber" label={t('points')} value={number(points)} />
        {visitCount !== undefined && (
          <Figure icon="storefront" tone="red" label={t('visits')} value={number(visitCount)} />
        )}
        {totalSpendMinor !== undefined && (
          <Figure icon="cash" tone="green" label={t('totalSpend')} value={money(totalSpendMinor)} />
        )}
      </Figures>
      {latestAdjustments.length > 0 && (
        <Section title={t('latestAdjustments')}>
          {latestAdjustments.map(({ id, delta, note, userName, at }) => (
            <View key={id}>
              <Fact
                label={[dateTime(at), userName && person(userName)].filter(Boolean).join(' · ')}
                value={`${delta > 0 ? '+' : ''}${number(delta)}`}
              />
              {note ? <Text>{note}</Text> : null}
            </View>
          ))}
        </Section>
      )}
    </>
  );
}
