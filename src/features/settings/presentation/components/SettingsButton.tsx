import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';

import { RoundButton } from '@/components/ui/RoundButton';
import { routes } from '@/navigation/routes';

export function SettingsButton() {
  return (
    <RoundButton label="Settings" icon={Settings} onPress={() => router.push(routes.settings)} />
  );
}
