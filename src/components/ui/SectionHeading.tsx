import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { HStack, VStack } from './Stack';

interface SectionHeadingProps {
  overline?: string;
  title: string;
  trailing?: ReactNode;
}

export function SectionHeading({ overline, title, trailing }: SectionHeadingProps) {
  return (
    <HStack gap="md">
      <VStack fills>
        {overline !== undefined && <AppText variant="overline">{overline}</AppText>}
        <AppText variant="sectionTitle" role="heading">
          {title}
        </AppText>
      </VStack>
      {trailing}
    </HStack>
  );
}
