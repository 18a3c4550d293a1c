import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Button } from './button';
import { useOpenQuestion } from './confirm';
import { Dialog } from './dialog';
import { TapShield } from './tappable';
import { useHeaderHeight } from './toast';
import { ToastView } from './toast-view';

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

function QuestionView() {
  const { t } = useTranslation();
  const { question } = useOpenQuestion();
  if (!question) return null;
  const { answer, confirmLabel, cancelLabel = t('cancel') } = question;
  return (
    <Dialog
      {...question}
      onClose={() => answer(false)}
      buttons={
        <>
          <Button kind="outline" label={cancelLabel} onPress={() => answer(false)} className="flex-1" />
          <Button label={confirmLabel} onPress={() => answer(true)} className="flex-1" />
        </>
      }
    />
  );
}

/** Whether another sheet or a question lies over the sheet whose `Overlays` has this id. */
export function useIsCovered(id: string): boolean {
  const isAsking = useOpenQuestion(({ question }) => question !== undefined);
  return useHosts(({ ids }) => ids.includes(id) && (isAsking || ids[ids.length - 1] !== id));
}

/** Draws `toast` and `confirm`. A sheet covers the app's own copy, so each sheet has one and the topmost draws. */
export function Overlays({ id = 'app', toastTop }: { id?: string; toastTop?: number }) {
  const belowHeader = Math.max(useHeaderHeight().height, useSafeAreaInsets().top);
  const isTopmost = useHosts(({ ids }) => ids[ids.length - 1] === id);
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return isTopmost ? (
    <>
      <ToastView top={toastTop ?? belowHeader} />
      <TapShield />
      <QuestionView />
    </>
  ) : null;
}
