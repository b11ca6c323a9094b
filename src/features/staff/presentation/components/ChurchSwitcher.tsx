import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { OptionCard } from '@/components/ui/OptionCard';
import { Sheet } from '@/components/ui/Sheet';
import { VStack } from '@/components/ui/Stack';
import { routes } from '@/navigation/routes';
import { joinParts } from '@/utils/text';

import { ROLE_LABELS } from '../../domain/roles';
import { useStaffChurches } from '../hooks/useStaffAccount';
import { useStaffChurch } from '../hooks/useStaffChurch';

/** Renders nothing for the staff of one church. */
export function ChurchSwitcher() {
  const currentChurch = useStaffChurch();
  const churches = useStaffChurches();
  const [isOpen, setIsOpen] = useState(false);
  if (churches.length < 2) return null;

  function selectChurch(churchId: string): void {
    setIsOpen(false);
    if (churchId !== currentChurch.id) router.replace(routes.dashboard(churchId));
  }

  return (
    <>
      <Button
        label="Switch church"
        icon={ArrowLeftRight}
        variant="secondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Switch church" onClose={() => setIsOpen(false)}>
          <VStack gap="sm" role="radiogroup">
            {churches.map(({ id, name, town, role }) => (
              <OptionCard
                key={id}
                title={name}
                description={joinParts([town, ROLE_LABELS[role]], ' · ')}
                isSelected={id === currentChurch.id}
                onSelect={() => selectChurch(id)}
              />
            ))}
          </VStack>
        </Sheet>
      )}
    </>
  );
}
