import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TextBox } from '@/components/form';
import { IconCircle, Notice, Text } from '@/components/ui';
import { isServerChosen, serverAddress, useServerAddress } from '@/config/server-address';
import { useAccessNews } from '@/services/auth/access-changes';
import { useSession } from '@/services/auth/session';
import { OpenInAppButton } from './open-in-app-button';

export function WelcomePage({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useTranslation('auth');
  const { top, bottom } = useSafeAreaInsets();
  const { invite } = useSession();
  const { signInEnded } = useAccessNews();
  const { typed } = useServerAddress();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 overflow-hidden bg-white">
      <View className="absolute -right-20 -top-20 h-64 w-64 rounded-full bg-accent/5" />
      <View className="absolute -left-12 top-16 h-40 w-40 rounded-full bg-gold/10" />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-center">
        <View className="gap-4 px-7" style={{ paddingTop: top + 24, paddingBottom: bottom + 24 }}>
          <View className="items-center gap-4 pb-2">
            <IconCircle name="storefront" size="large" />
            <Text kind="display" role="heading" className="text-center">
              {title}
            </Text>
          </View>
          {invite && <Notice title={t('invited')} />}
          <OpenInAppButton />
          {signInEnded && <Notice title={t('ended')} />}
          {isServerChosen && (
            <TextBox
              kind="url"
              icon="server-outline"
              label={t('server')}
              value={typed ?? serverAddress() ?? ''}
              onChangeText={(text) => useServerAddress.setState({ typed: text })}
              error={serverAddress() ? undefined : t('serverInvalid')}
            />
          )}
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
