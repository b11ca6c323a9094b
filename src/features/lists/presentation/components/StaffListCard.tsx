import Lock from 'lucide-react-native/icons/lock';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { StaffList } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { IconText } from '@/components/ui/IconText';
import { Row } from '@/components/ui/Row';
import { HStack, VStack } from '@/components/ui/Stack';
import { sizes, spacing } from '@/theme/metrics';
import { formatCount, joinParts } from '@/utils/text';

import { JoinCodePanel } from './JoinCodePanel';

const VISIBILITY_STYLES = {
  public: { label: 'Public', icon: Newspaper, tileTone: 'accent', badgeTone: 'success' },
  private: { label: 'Private', icon: Lock, tileTone: 'link', badgeTone: 'link' },
} as const;

interface StaffListCardProps {
  list: StaffList;
  onEdit: () => void;
  actions: ReactNode;
}

export function StaffListCard({ list, onEdit, actions }: StaffListCardProps) {
  const { label, icon, tileTone, badgeTone } = VISIBILITY_STYLES[list.visibility];
  return (
    <Card isFlush>
      <Row
        icon={icon}
        tone={tileTone}
        title={list.name}
        subtitle={list.description}
        spokenLabel={joinParts([`Edit ${list.name}`, list.description])}
        trailing={<Icon icon={Pencil} />}
        onPress={onEdit}
      />
      {list.visibility === 'private' && <JoinCodePanel list={list} />}
      <Divider />
      <HStack gap="sm" style={styles.footer}>
        <HStack fills wraps gap="sm" style={styles.facts}>
          <VStack>
            <Badge label={label} tone={badgeTone} />
          </VStack>
          <IconText icon={Users} text={formatCount(list.subscriberCount, 'subscriber')} />
        </HStack>
        {actions}
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: sizes.touchTarget, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  facts: { paddingVertical: spacing.sm },
});
