import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import Timer from 'lucide-react-native/icons/timer';
import { useForm } from 'react-hook-form';

import { formatRetryDelay } from '@/api/errorMessages';
import { ApiError, hasErrorCode } from '@/api/errors';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { showServerErrors } from '@/forms/serverErrors';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';

import { FOLLOW_ERROR_MESSAGES } from '../../domain/followErrors';
import { joinCodeSchema, type JoinCodeValues } from '../../domain/joinCodeForm';
import { useCountdown } from '../hooks/useCountdown';

interface JoinCodeSheetProps {
  listName: string;
  /** Rejects if the code is refused. */
  onJoin: (code: string) => Promise<void>;
  onClose: () => void;
}

export function JoinCodeSheet({ listName, onJoin, onClose }: JoinCodeSheetProps) {
  const isOnline = useIsOnline();
  const [lockSeconds, startLock] = useCountdown();
  const form = useForm<JoinCodeValues>({
    resolver: zodResolver(joinCodeSchema),
    defaultValues: { code: '' },
  });
  const lockMessage =
    lockSeconds > 0 ? `You can try again in ${formatRetryDelay(lockSeconds)}.` : undefined;
  const canSubmit = isOnline && lockMessage === undefined;
  useAnnouncement(lockMessage);

  function showError(error: unknown): void {
    if (error instanceof ApiError && error.retryAfterSeconds) {
      startLock(error.retryAfterSeconds);
    } else if (hasErrorCode(error, 'wrong_join_code')) {
      form.setError('code', { message: 'That code isn’t right. Check it and try again.' });
    } else {
      showServerErrors(form, error, FOLLOW_ERROR_MESSAGES);
    }
  }

  const submitCode = form.handleSubmit(({ code }) => onJoin(code).catch(showError));

  const footer = (
    <>
      <FormError control={form.control} />
      <Button
        label="Join"
        isBusy={form.formState.isSubmitting}
        isDisabled={!canSubmit}
        onPress={submitCode}
      />
    </>
  );

  return (
    <Sheet title={`Join ${listName}`} onClose={onClose} footer={footer}>
      <OfflineBanner detail="Joining needs a connection." />
      <AppText>
        This list is private. Its leader or the church office can give you the code.
      </AppText>
      <TextField
        control={form.control}
        name="code"
        label="Join code"
        helper="Capital or small letters both work."
        icon={KeyRound}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        readOnly={!canSubmit}
        onSubmitEditing={() => void submitCode()}
      />
      {lockMessage !== undefined && (
        <Notice tone="warning" icon={Timer} title="Too many wrong codes" message={lockMessage} />
      )}
    </Sheet>
  );
}
