import { isOwner, routes, type Assignment, type Membership } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Section, Text } from '@/components/ui';
import { useScope } from '@/hooks/use-scope';
import { useRoles } from '../use-roles';
import { useCoverText } from '../wording';
import { ConfirmationDialog } from './confirmation-dialog';
import { CoverSheet } from './cover-sheet';
import { LossNotices } from './loss-notices';

/** A member's further roles, which an owner adds and ends here. */
export function CoverSection({ member }: { member: Membership }) {
  const { t } = useTranslation('members');
  const coverText = useCoverText();
  const { grantOf, coverOf } = useRoles();
  const manages = useScope().can('assignments.manage');
  const [isAdding, setIsAdding] = useState(false);
  const [ending, setEnding] = useState<Assignment>();
  const mayAdd = manages && !isOwner(member) && !member.erasesAt;
  if (!mayAdd && member.assignments.length === 0) return null;

  const others = coverOf({ ...member, assignments: member.assignments.filter(({ id }) => id !== ending?.id) });
  return (
    <Section title={t('cover')} detail={member.assignments.length === 0 ? t('coverHint') : undefined}>
      {member.assignments.map((assignment) => (
        <View key={assignment.id} className="flex-row items-center gap-2">
          <Text className="flex-1">{coverText(assignment)}</Text>
          {manages && (
            <IconButton
              kind="soft"
              icon="close"
              label={t('endCoverOf', { cover: coverText(assignment) })}
              onPress={() => setEnding(assignment)}
            />
          )}
        </View>
      ))}
      {mayAdd && <Button kind="outline" icon="add" label={t('addCover')} onPress={() => setIsAdding(true)} />}
      {isAdding && <CoverSheet member={member} onClose={() => setIsAdding(false)} />}
      {ending && (
        <ConfirmationDialog
          icon="close-circle-outline"
          title={t('endCoverOf', { cover: coverText(ending) })}
          detail={t('endCoverDetail')}
          confirmLabel={t('endCover')}
          act={(send) => send(routes.deleteAssignment, { id: ending.id })}
          done={t('changeSaved')}
          onClose={() => setEnding(undefined)}
        >
          <LossNotices memberId={member.id} leftWith={[grantOf(member), ...others]} />
        </ConfirmationDialog>
      )}
    </Section>
  );
}
