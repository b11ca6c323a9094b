import { useState } from 'react';

import type {
  ChurchDetail,
  ChurchFollow,
  ListChoice,
  ReaderList,
  SubscriptionsInput,
} from '@/api/generated/types.gen';

import { canChooseList, getListChoice } from '../../domain/listChoices';

interface ListChoices {
  /** The lists that have a switch: the public ones, and the private ones that were joined. */
  rows: { list: ReaderList; choice: ListChoice }[];
  input: SubscriptionsInput;
  hasChanges: boolean;
  editChoices: (choices: ListChoice[]) => void;
}

/** The reader's unsaved edits, over the choices that `follow` holds. */
export function useListChoices(
  church: ChurchDetail,
  follow: ChurchFollow | undefined,
): ListChoices {
  const [edits, setEdits] = useState<ListChoice[]>([]);
  const rows = church.lists
    .filter((list) => canChooseList(list, follow))
    .map((list) => {
      const savedChoice = getListChoice(list, follow);
      const choice = edits.find(({ listId }) => listId === list.id) ?? savedChoice;
      const isChanged =
        choice.subscribed !== savedChoice.subscribed ||
        (choice.subscribed && choice.pushEnabled !== savedChoice.pushEnabled);
      return { list, choice, isChanged };
    });

  return {
    rows,
    input: {
      churchId: church.id,
      notifyEnabled: follow?.notifyEnabled ?? true,
      lists: rows.map(({ choice }) => choice),
    },
    hasChanges: rows.some(({ isChanged }) => isChanged),
    editChoices: (choices) =>
      setEdits((previousEdits) => [
        ...previousEdits.filter((edit) => !choices.some(({ listId }) => listId === edit.listId)),
        ...choices,
      ]),
  };
}
