import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';
import { VStack } from './Stack';

interface RowGroupProps extends PropsWithChildren {
  heading?: string;
  footnote?: string;
}

export function RowGroup({ heading, footnote, children }: RowGroupProps) {
  return (
    <VStack gap="sm">
      {heading !== undefined && (
        <AppText variant="groupHeading" role="heading" style={styles.inset}>
          {heading}
        </AppText>
      )}
      <Card isFlush>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider inset={spacing.lg} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && (
        <AppText variant="caption" style={styles.inset}>
          {footnote}
        </AppText>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: spacing.xs } });
