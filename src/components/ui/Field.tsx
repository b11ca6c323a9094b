import type { PropsWithChildren } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStyles } from '@/theme/createStyles';
import { radii, sizes, spacing } from '@/theme/metrics';
import { formatNumber } from '@/utils/text';

import { AppText } from './AppText';
import { HStack, VStack } from './Stack';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  helper?: string;
  error?: string;
}

interface FieldLayoutProps extends FieldProps, PropsWithChildren {
  counter?: { count: number; limit: number };
}

/** The label above a control, and its error or helper text beneath. */
export function Field({ label, isOptional, helper, error, counter, children }: FieldLayoutProps) {
  useAnnouncement(error);
  return (
    <VStack gap="sm">
      <HStack gap="sm" justify="space-between" wraps>
        <AppText variant="label">
          {label}
          {isOptional && <AppText variant="caption"> (optional)</AppText>}
        </AppText>
        {counter && (
          <AppText variant="caption" color={counter.count > counter.limit ? 'danger' : 'textMuted'}>
            {`${formatNumber(counter.count)} / ${formatNumber(counter.limit)}`}
          </AppText>
        )}
      </HStack>
      {children}
      {error ? (
        <AppText variant="label" color="danger" role="alert">
          {error}
        </AppText>
      ) : (
        helper !== undefined && <AppText variant="caption">{helper}</AppText>
      )}
    </VStack>
  );
}

/** The bordered box that text and picker fields share. */
export const useFieldBoxStyles = createStyles(({ colors }) => ({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
