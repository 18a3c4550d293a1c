import { DELETION_DELAY_DAYS, routes, type MyMembership } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, toast } from '@/components/ui';
import { ConfirmationDialog } from '@/features/members/components/confirmation-dialog';
import { LossNotices } from '@/features/members/components/loss-notices';
import { TransferSheet } from '@/features/members/components/transfer-sheet';
import { ScopeContext, scopeOf } from '@/hooks/use-scope';
import { Refused } from '@/services/api/failures';
import { useSession } from '@/services/auth/session';
import { forgetSession } from '@/services/auth/sign-in';

const brandsToHandOver = (error: unknown): string[] =>
  error instanceof Refused && error.reason.code === 'sole_owner'
    ? String(error.reason.details?.brandIds).split(',')
    : [];

/** Requests the account's deletion, or leads to the transfers that must come first. */
export function DeletionButton() {
  const { t } = useTranslation('accounts');
  const { memberships = [] } = useSession().me ?? {};
  const [isAsking, setIsAsking] = useState(false);
  const [handingOver, setHandingOver] = useState<MyMembership>();
  const days = DELETION_DELAY_DAYS;
  return (
    <>
      <Button kind="danger" icon="trash-outline" label={t('deletion')} onPress={() => setIsAsking(true)} />
      {isAsking && !handingOver && (
        <ConfirmationDialog
          icon="trash-outline"
          title={t('deletion')}
          detail={t('deletionDetail', { days })}
          confirmLabel={t('request')}
          act={async (send) => {
            await send(routes.requestDeletion, {});
            await forgetSession();
            toast({ tone: 'amber', title: t('requested', { days }) });
          }}
          onClose={() => setIsAsking(false)}
          remedy={(error) =>
            memberships
              .filter(({ brandId }) => brandsToHandOver(error).includes(brandId))
              .map((membership) => (
                <Button
                  key={membership.id}
                  kind="outline"
                  label={t('transferBrand', { brand: membership.brandName })}
                  onPress={() => setHandingOver(membership)}
                />
              ))
          }
        >
          {memberships.map((membership) => (
            <ScopeContext key={membership.id} value={scopeOf(membership, null)}>
              <LossNotices memberId={membership.id} />
            </ScopeContext>
          ))}
        </ConfirmationDialog>
      )}
      {handingOver && (
        <ScopeContext value={scopeOf(handingOver, null)}>
          <TransferSheet onClose={() => setHandingOver(undefined)} />
        </ScopeContext>
      )}
    </>
  );
}
