import Church from 'lucide-react-native/icons/church';

import { SectionHeader } from '@/components/ui/Headers';
import { SettingsButton } from '@/features/settings/presentation/components/SettingsButton';
import { useServices } from '@/services/ServicesContext';

/** The header of a custom-named app's first launch, which has no screen to go back to. */
export function FixedChurchHeader() {
  const { appName } = useServices().config;
  return (
    <SectionHeader
      icon={Church}
      overline="Welcome to"
      title={appName}
      actions={<SettingsButton />}
    />
  );
}
