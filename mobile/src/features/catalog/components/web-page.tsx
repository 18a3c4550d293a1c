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
  const fail = () => setHasFailed(true);
  return (
    <WebView
      source={{ uri: url }}
      aria-label={title}
      startInLoadingState
      onError={fail}
      // Below 500 the server's own page says what is wrong.
      onHttpError={({ nativeEvent }) => nativeEvent.statusCode >= 500 && fail()}
      // A phone short of memory ends the page's process, which leaves the view blank.
      onContentProcessDidTerminate={fail}
      onRenderProcessGone={fail}
    />
  );
}
