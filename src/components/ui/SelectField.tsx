import { FlashList } from '@shopify/flash-list';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useMemo, useState } from 'react';

import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Divider } from './Divider';
import type { FieldProps } from './Field';
import { Icon } from './Icon';
import { PickerField } from './PickerField';
import { Row } from './Row';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { VStack } from './Stack';

export interface SelectOption {
  value: string;
  label: string;
  subtitle?: string;
  /** Other names that a search should match. */
  keywords?: string;
}

interface SelectFieldProps extends FieldProps {
  icon: LucideIcon;
  options: readonly SelectOption[];
  value: string;
  onChange: (value: string) => void;
}

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** A field that opens a searchable sheet of `options`. */
export function SelectField({ options, value, onChange, ...fieldProps }: SelectFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <Sheet title={fieldProps.label} onClose={() => setIsOpen(false)} hasOwnList>
          <OptionList
            options={options}
            value={value}
            onChange={(newValue) => {
              setIsOpen(false);
              onChange(newValue);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

function OptionList(props: Pick<SelectFieldProps, 'options' | 'value' | 'onChange'>) {
  const { options, value, onChange } = props;
  const styles = useStyles();
  const [query, setQuery] = useState('');
  // Normalizing calls into the platform, which is too slow for hundreds of options per keystroke.
  const searchTexts = useMemo(
    () =>
      options.map(({ label, subtitle = '', keywords = '' }) =>
        normalizeText(`${label} ${subtitle} ${keywords}`),
      ),
    [options],
  );
  const normalizedQuery = normalizeText(query);
  const matches = options.filter((_option, index) => searchTexts[index]?.includes(normalizedQuery));
  const isSelected = (option: SelectOption) => option.value === value;
  return (
    <VStack fills>
      <VStack style={styles.padded}>
        <SearchBox label="Search" placeholder="Search" value={query} onChangeText={setQuery} />
      </VStack>
      <FlashList
        data={[...matches.filter(isSelected), ...matches.filter((option) => !isSelected(option))]}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <AppText isCentered style={styles.padded}>
            Nothing matches. Check the spelling.
          </AppText>
        }
        renderItem={({ item }) => (
          <Row
            role="radio"
            aria-checked={isSelected(item)}
            title={item.label}
            subtitle={item.subtitle}
            trailing={isSelected(item) && <Icon icon={Check} color="accent" isBold />}
            onPress={() => onChange(item.value)}
          />
        )}
      />
    </VStack>
  );
}

const useStyles = createStyles(() => ({ padded: { padding: spacing.lg } }));
