import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import { useIsOnline } from '@/hooks/useIsOnline';

import { RoundButton } from './RoundButton';
import { HStack } from './Stack';

interface MoveButtonsProps {
  /** The item's name, for screen readers. */
  name: string;
  index: number;
  itemCount: number;
  onMove: (index: number) => void;
}

/** Moves an item of a server-side collection. Renders nothing for an only item. */
export function MoveButtons({ name, index, itemCount, onMove }: MoveButtonsProps) {
  const isOnline = useIsOnline();
  if (itemCount === 1) return null;

  return (
    <HStack>
      <RoundButton
        isFlat
        label={`Move ${name} up`}
        icon={ArrowUp}
        isDisabled={!isOnline || index === 0}
        onPress={() => onMove(index - 1)}
      />
      <RoundButton
        isFlat
        label={`Move ${name} down`}
        icon={ArrowDown}
        isDisabled={!isOnline || index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </HStack>
  );
}
