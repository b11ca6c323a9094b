import type { ReactNode } from 'react';

import type { ChurchProfile } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollScreen } from '@/components/ui/Screen';
import { RestoredNotice } from '@/features/staff/presentation/components/RestoredNotice';
import { useIsOnline } from '@/hooks/useIsOnline';

import { LogoEditor } from './LogoEditor';
import { MapPinSection } from './MapPinSection';
import { AboutSection, AddressSection, ContactSection } from './ProfileSections';
import { useProfileForm } from '../hooks/useProfileForm';

export function ProfileForm({ profile, header }: { profile: ChurchProfile; header: ReactNode }) {
  const isOnline = useIsOnline();
  const { control, setPin, submitForm, isSaving, isRestored } = useProfileForm(profile);
  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          <OfflineBanner detail="Saving needs a connection." />
          <FormError control={control} />
          <Button label="Save" isBusy={isSaving} isDisabled={!isOnline} onPress={submitForm} />
        </>
      }
    >
      {isRestored && <RestoredNotice />}
      <LogoEditor profile={profile} control={control} />
      <AboutSection control={control} />
      <ContactSection control={control} />
      <AddressSection control={control} />
      <MapPinSection control={control} onChange={setPin} />
    </ScrollScreen>
  );
}
