import { View } from 'react-native';
import { Initial, Pill, Text } from '@/components/ui';
import { useRolesHere } from '@/features/members/wording';
import { useSession } from '@/services/auth/session';

export function PersonCard() {
  const user = useSession().me?.user;
  const rolesHere = useRolesHere();
  if (!user) return null;
  return (
    <View className="flex-row items-center gap-3 border-b border-line pb-4">
      <Initial of={user.name} />
      <View className="flex-1 gap-0.5">
        <Text kind="heading" numberOfLines={2}>
          {user.name}
        </Text>
        <Text kind="small" numberOfLines={1}>
          {user.email}
        </Text>
        <Pill tone="gold" label={rolesHere} />
      </View>
    </View>
  );
}
