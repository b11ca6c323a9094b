import type { PostStatus, PostStatusCounts } from '@/api/generated/types.gen';
import { Chip } from '@/components/ui/Chip';
import { HStack } from '@/components/ui/Stack';

const FILTERS: { status: PostStatus; label: string }[] = [
  { status: 'draft', label: 'Drafts' },
  { status: 'scheduled', label: 'Scheduled' },
  { status: 'published', label: 'Published' },
  { status: 'withdrawn', label: 'Withdrawn' },
];

interface StatusFilterProps {
  counts: PostStatusCounts | undefined;
  value: PostStatus | undefined;
  onChange: (status: PostStatus | undefined) => void;
}

/** The chips wrap, so that a status that the dashboard selected is never outside the viewport. */
export function StatusFilter({ counts, value, onChange }: StatusFilterProps) {
  return (
    <HStack gap="sm" wraps role="radiogroup" aria-label="Show posts">
      <Chip label="All" isSelected={!value} onPress={() => onChange(undefined)} />
      {FILTERS.map(({ status, label }) => (
        <Chip
          key={status}
          label={counts ? `${label} (${counts[status].toLocaleString()})` : label}
          isSelected={value === status}
          onPress={() => onChange(status)}
        />
      ))}
    </HStack>
  );
}
