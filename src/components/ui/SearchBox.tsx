import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { RoundButton } from './RoundButton';
import { Spinner } from './Spinner';
import { TextBox, type TextBoxProps } from './TextBox';

interface SearchBoxProps extends TextBoxProps {
  value: string;
  onChangeText: (text: string) => void;
  isBusy?: boolean;
}

export function SearchBox({ isBusy, ...props }: SearchBoxProps) {
  return (
    <TextBox
      icon={Search}
      enterKeyHint="search"
      autoCorrect={false}
      trailing={
        <>
          {isBusy && <Spinner label="Searching" />}
          {props.value !== '' && (
            <RoundButton label="Clear" icon={X} isFlat onPress={() => props.onChangeText('')} />
          )}
        </>
      }
      {...props}
    />
  );
}
