import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import X from 'lucide-react-native/icons/x';
import { type Control, useWatch } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { RoundButton } from '@/components/ui/RoundButton';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { VStack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/services/ServicesContext';

import { formatCoordinates, parseCoordinates } from '../../domain/coordinates';
import type { ProfileFormValues } from '../../domain/profileForm';

interface MapPinSectionProps {
  control: Control<ProfileFormValues>;
  onChange: (pinText: string) => void;
}

/** The text field holds the pin: the map shows what it contains, and writes back to it. */
export function MapPinSection({ control, onChange }: MapPinSectionProps) {
  const { MapView } = useServices();
  const pinText = useWatch({ control, name: 'pin' });
  const pin = parseCoordinates(pinText);
  return (
    <VStack gap="lg">
      <SectionHeading title="Map pin" />
      <TextField
        control={control}
        name="pin"
        label="Coordinates or map link"
        isOptional
        icon={MapPin}
        helper="In your maps app, press and hold on the church. Copy the two numbers that appear and paste them here."
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          pinText !== '' && (
            <RoundButton isFlat label="Clear the pin" icon={X} onPress={() => onChange('')} />
          )
        }
      />
      {pin && (
        <VStack gap="sm">
          {MapView && (
            <Card isFlush>
              <MapView {...pin} onPinMove={(moved) => onChange(formatCoordinates(moved))} />
            </Card>
          )}
          <IconText
            icon={MapPinCheck}
            text={
              MapView
                ? 'Tap the map or drag the pin to move it.'
                : `The pin is at ${formatCoordinates(pin)}.`
            }
          />
        </VStack>
      )}
    </VStack>
  );
}
