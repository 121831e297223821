import {useRef, useState} from 'react';
import {hasErrorCode} from '../services/api/ApiError';
import {
  createSubmissionKey,
  type SubmissionKey,
} from '../services/submissionKey';

interface SubmissionOptions<Content, Item> {
  createItem: (content: Content, clientId: string) => Promise<Item>;
  /** Must succeed for an item that is already removed. */
  removeItem: (item: Item) => Promise<unknown>;
  hasContent: (item: Item, content: Content) => boolean;
  /** With `onKeyChange`, lets a stored draft keep its key across a restart. */
  initialKey?: SubmissionKey | null;
  onKeyChange?: (key: SubmissionKey | null) => void;
}

/** An attempt whose response was lost stored the content as it was before an edit. */
export interface SubmissionConflict {
  isOpen: boolean;
  /** The next submission also removes the earlier item. */
  replaceEarlierItem: () => void;
  keepEarlierItem: () => void;
}

interface Submission<Content, Item> {
  /** Resolves to the stored item, or to null after opening `conflict`. */
  submitContent: (content: Content) => Promise<Item | null>;
  conflict: SubmissionConflict;
}

/** Creates at most one item per submission, by sending one key until a response arrives. */
export function useSubmission<Content, Item>({
  createItem,
  removeItem,
  hasContent,
  initialKey = null,
  onKeyChange,
}: SubmissionOptions<Content, Item>): Submission<Content, Item> {
  const keyRef = useRef(initialKey);
  const replacedItemRef = useRef<Item | null>(null);
  const [earlierItem, setEarlierItem] = useState<Item | null>(null);

  function setKey(key: SubmissionKey | null): void {
    keyRef.current = key;
    onKeyChange?.(key);
  }

  async function submitContent(content: Content): Promise<Item | null> {
    const isRetry = keyRef.current !== null;
    const key = keyRef.current ?? createSubmissionKey();
    setKey(key);

    let item: Item;
    try {
      item = await createItem(content, key.clientId);
    } catch (error) {
      // The user can have deleted the item that an earlier attempt stored.
      if (isRetry && hasErrorCode(error, 'not_found')) {
        setKey(null);
        return submitContent(content);
      }
      throw error;
    }
    if (replacedItemRef.current !== null) {
      await removeItem(replacedItemRef.current);
      replacedItemRef.current = null;
    }

    if (isRetry && !hasContent(item, content)) {
      setEarlierItem(item);
      return null;
    }
    setKey(null);
    return item;
  }

  /** The key lasts until here, so a stored draft raises an unanswered conflict again. */
  function closeConflict(replacedItem: Item | null): void {
    // A closing sheet still takes presses, which must not reset the next submission's key.
    if (earlierItem !== null) {
      replacedItemRef.current = replacedItem;
      setKey(null);
      setEarlierItem(null);
    }
  }

  return {
    submitContent,
    conflict: {
      isOpen: earlierItem !== null,
      replaceEarlierItem: (): void => closeConflict(earlierItem),
      keepEarlierItem: (): void => closeConflict(null),
    },
  };
}
