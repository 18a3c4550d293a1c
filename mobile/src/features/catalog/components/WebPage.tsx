import { useTranslation } from 'react-i18next';
import { useState } from 'react';
import { WebView } from 'react-native-webview';
import { Placeholder } from '@/components/ui';

export function WebPage({ url, title }: { url: string; title: string }) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed)
    return (
      <Placeholder
        icon="alert-circle-outline"
        title={t('loadFailed')}
        detail={t('unreachable')}
        action={{ label: t('tryAgain'), onPress: () => setHasFailed(false) }}
      />
    );
  return <WebView source={{ uri: url }} aria-label={title} startInLoadingState onError={() => setHasFailed(true)} />;
}
