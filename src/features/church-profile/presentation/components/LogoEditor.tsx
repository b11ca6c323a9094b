import { useMutation } from '@tanstack/react-query';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { describeError } from '@/api/errorMessages';
import type { ChurchProfile } from '@/api/generated/types.gen';
import { describeOversizedFile } from '@/api/uploads';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { VStack } from '@/components/ui/Stack';
import { UploadArea } from '@/components/ui/UploadArea';
import { ChurchBanner } from '@/features/churches/presentation/components/ChurchBanner';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PickedFile } from '@/services/files';
import { useServices } from '@/services/ServicesContext';
import { askConfirmation } from '@/store/dialog';
import { showToast } from '@/store/toast';

import { LogoUploadSheet } from './LogoUploadSheet';
import { removeLogo } from '../../data/profile.repository';
import type { ProfileFormValues } from '../../domain/profileForm';

interface LogoEditorProps {
  profile: ChurchProfile;
  control: Control<ProfileFormValues>;
}

/** The header as readers will see it. A logo is saved at once, apart from the form. */
export function LogoEditor({ profile: { id: churchId, logoUrl }, control }: LogoEditorProps) {
  const { filePicker } = useServices();
  const isOnline = useIsOnline();
  const [name, town] = useWatch({ control, name: ['name', 'town'] });
  const [pickedFile, setPickedFile] = useState<PickedFile | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const removal = useMutation({
    mutationFn: () => removeLogo(churchId),
    onMutate: () => setErrorMessage(null),
    onSuccess: () => showToast('Logo removed'),
    onError: (error) => setErrorMessage(describeError(error)),
  });

  async function pickLogo(): Promise<void> {
    try {
      const [file] = await filePicker.pickPhotos(1);
      if (!file) return;
      const sizeMessage = describeOversizedFile(file);
      setErrorMessage(sizeMessage);
      if (!sizeMessage) setPickedFile(file);
    } catch {
      setErrorMessage('We couldn’t open that picture. Please try again, or choose another.');
    }
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Remove the logo?',
      message: 'People will see a small picture of a church in its place.',
      confirmLabel: 'Remove',
      cancelLabel: 'Keep logo',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return (
    <VStack gap="md">
      <SectionHeading overline="Preview" title="Logo header" />
      <Card>
        <ChurchBanner church={{ name: name || 'Your church', town, logoUrl }} />
      </Card>
      <UploadArea
        icon={ImagePlus}
        label={logoUrl ? 'Change logo' : 'Add a logo'}
        hint="A square logo or a wide banner, from your photos"
        isDisabled={!isOnline}
        onPress={pickLogo}
      />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {logoUrl && (
        <Button
          isCompact
          variant="link"
          label="Remove logo"
          isBusy={removal.isPending}
          isDisabled={!isOnline}
          onPress={confirmRemoval}
        />
      )}
      {pickedFile && (
        <LogoUploadSheet
          churchId={churchId}
          file={pickedFile}
          onClose={() => setPickedFile(null)}
        />
      )}
    </VStack>
  );
}
