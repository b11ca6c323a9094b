import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';

/** Shown after a render error, and when the phone's storage cannot be read at launch. */
export function RecoveryScreen({ retry }: { retry: () => unknown }) {
  return (
    <Screen>
      <VStack fills justify="center">
        <EmptyState
          icon={LifeBuoy}
          title="Something went wrong"
          message="Your churches and saved news are safe. Let’s try that again."
        >
          <Button label="Try again" isCompact onPress={retry} />
        </EmptyState>
      </VStack>
    </Screen>
  );
}
