import Bell from 'lucide-react-native/icons/bell';
import Pin from 'lucide-react-native/icons/pin';
import { type Control, useController, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { VStack } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { CLOSED_PHONE_NOTE } from '@/features/notifications/domain/pushDelivery';
import { spacing } from '@/theme/metrics';

import { CHARACTER_LIMITS, type PostFormValues } from '../../domain/postForm';

interface PostOptionsProps {
  control: Control<PostFormValues>;
  canPush: boolean;
}

export function PostOptions({ control, canPush }: PostOptionsProps) {
  const { field: pinned } = useController({ control, name: 'pinned' });
  const { field: sendPush } = useController({ control, name: 'sendPush' });
  const { errors } = useFormState({ control, name: 'pushText' });
  // The text is saved with the switch off too, so its error must stay reachable.
  const isPushTextVisible = (canPush && sendPush.value) || errors.pushText !== undefined;

  return (
    <RowGroup>
      <SwitchRow
        icon={Pin}
        title="Pin to the top"
        subtitle="It stays first in News until you unpin it."
        value={pinned.value}
        onChange={pinned.onChange}
      />
      {canPush && (
        <SwitchRow
          icon={Bell}
          title="Send a notification"
          subtitle="Alerts the phones that follow these lists."
          value={sendPush.value}
          onChange={sendPush.onChange}
        />
      )}
      {isPushTextVisible && (
        <VStack gap="md" style={styles.pushText}>
          <TextField
            control={control}
            name="pushText"
            label="Notification text"
            helper="Leave this empty to use the title."
            isOptional
            characterLimit={CHARACTER_LIMITS.pushText}
          />
          <Notice tone="neutral" message={CLOSED_PHONE_NOTE} />
        </VStack>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ pushText: { padding: spacing.lg } });
