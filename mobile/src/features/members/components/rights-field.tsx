import {
  grantableRights,
  languageOf,
  permissionTable,
  rightGroups,
  withBroughtRights,
  type Permission,
  type RightGroup,
} from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow, Section } from '@/components/ui';

const groups: RightGroup[] = ['orders', 'figures', 'catalog', 'stock', 'purchasing', 'customers', 'team'];

/** Ticking a right ticks what it brings, and unticking one unticks what cannot do without it. */
export function RightsField({ rights, onChange }: { rights: Permission[]; onChange: (rights: Permission[]) => void }) {
  const { t, i18n } = useTranslation('members');
  const language = languageOf(i18n.language);
  const held = withBroughtRights(rights);
  const wordsOf = (right: Permission) => permissionTable[right][language];
  const neededBy = (right: Permission) => held.filter((other) => permissionTable[other].brings?.includes(right));
  const toggle = (right: Permission) =>
    onChange(
      held.includes(right)
        ? held.filter((other) => !withBroughtRights([other]).includes(right))
        : withBroughtRights([...held, right]),
    );
  return groups.map((group) => (
    <Section key={group} title={rightGroups[group][language]}>
      <View>
        {grantableRights
          .filter((right) => permissionTable[right].group === group)
          .map((right) => (
            <ChoiceRow
              key={right}
              many
              label={wordsOf(right)}
              detail={
                neededBy(right)
                  .slice(0, 1)
                  .map((other) => t('comesWith', { right: wordsOf(other) }))[0]
              }
              selected={held.includes(right)}
              onPress={() => toggle(right)}
            />
          ))}
      </View>
    </Section>
  ));
}
