import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Button } from './button';
import { useOpenQuestion } from './confirm';
import { Dialog } from './dialog';
import { Notice } from './notice';
import { Tappable, TapShield } from './tappable';
import { useShownToast } from './toast';

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));
const hideToast = () => useShownToast.setState({ toast: undefined });

function ToastView() {
  const { toast } = useShownToast();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.title);
    const timer = setTimeout(hideToast, toast.tone === 'green' ? 2500 : 7000);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  const notice = (
    <View className="rounded-2xl bg-card shadow-lg shadow-ink/20">
      <Notice {...toast} />
    </View>
  );
  const { onPress } = toast;
  return (
    // Unless it leads somewhere, taps go through to the header beneath.
    <View className="absolute inset-x-4" style={{ top: top + 8, pointerEvents: onPress ? 'auto' : 'none' }}>
      {onPress ? (
        <Tappable
          role="button"
          aria-label={[toast.title, toast.detail].filter(Boolean).join('. ')}
          onPress={() => [hideToast(), onPress()]}
        >
          {notice}
        </Tappable>
      ) : (
        notice
      )}
    </View>
  );
}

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
export function Overlays({ id = 'app' }: { id?: string }) {
  const isTopmost = useHosts(({ ids }) => ids[ids.length - 1] === id);
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return isTopmost ? (
    <>
      <ToastView />
      <TapShield />
      <QuestionView />
    </>
  ) : null;
}
