import type { TextSize } from '@/api/generated/types.gen';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { VStack } from '@/components/ui/Stack';
import { invalidateRegistration } from '@/features/subscriptions/data/follow.repository';
import { usePreferencesStore } from '@/store/preferences';
import { spacing } from '@/theme/metrics';

const OPTIONS = [
  { label: 'Small', value: 's' },
  { label: 'Medium', value: 'm' },
  { label: 'Large', value: 'l' },
] as const;

function setTextSize(textSize: TextSize): void {
  usePreferencesStore.setState({ textSize });
  void invalidateRegistration();
}

export function TextSizeGroup() {
  const textSize = usePreferencesStore((state) => state.textSize);
  return (
    <RowGroup heading="Text size">
      <VStack gap="md" style={{ padding: spacing.lg }}>
        <SegmentedControl
          label="Text size"
          options={OPTIONS}
          value={textSize}
          onChange={setTextSize}
        />
        <AppText variant="reading">
          Join us on Sunday at half past ten, with coffee in the hall afterwards.
        </AppText>
      </VStack>
    </RowGroup>
  );
}
