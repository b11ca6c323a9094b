import type { PostStatus, PostStatusCounts } from '@/api/generated/types.gen';
import { Chip, ChipRow } from '@/components/ui/Chip';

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

export function StatusFilter({ counts, value, onChange }: StatusFilterProps) {
  return (
    <ChipRow label="Show posts">
      <Chip label="All" isSelected={!value} onPress={() => onChange(undefined)} />
      {FILTERS.map(({ status, label }) => (
        <Chip
          key={status}
          label={counts ? `${label} (${counts[status].toLocaleString()})` : label}
          isSelected={value === status}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipRow>
  );
}
