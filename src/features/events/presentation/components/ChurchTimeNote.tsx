import Globe from 'lucide-react-native/icons/globe';

import { IconText } from '@/components/ui/IconText';
import { useNow } from '@/hooks/useNow';

import { isPhoneInChurchTime } from '../../domain/calendarDates';

interface ChurchTimeNoteProps {
  church: { town: string; timeZone: string };
  /** The instant at which to compare the two clocks. The default is now. */
  instant?: string;
}

/** Renders nothing while the phone's clock agrees with the church's. */
export function ChurchTimeNote({ church, instant }: ChurchTimeNoteProps) {
  const now = useNow();
  if (isPhoneInChurchTime(instant ?? now, church.timeZone)) return null;
  return <IconText icon={Globe} text={`Times are church time, in ${church.town}`} />;
}
