import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ComposerBar} from '../../../components/ComposerBar';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {getDraft, setDraft, useDraft} from '../../../store/chat/drafts';
import {
  enqueueMessage,
  MAX_QUEUE_LENGTH,
} from '../../../store/chat/messageQueue';
import {normalizeText} from '../../../utils/text';
import {findTextError} from '../../../validation/text';

const MAX_MESSAGE_LENGTH = 1000;

interface MessageComposerProps {
  conversationId: string;
  onQueued: () => void;
}

/** The only subscriber to the draft, so typing renders nothing else. */
export function MessageComposer({
  conversationId,
  onQueued,
}: MessageComposerProps): ReactElement {
  const {t} = useTranslation();
  const draft = useDraft(conversationId);
  const [error, setError] = useState<string>();

  function changeDraft(text: string): void {
    setError(undefined);
    setDraft(conversationId, text);
  }

  function sendDraft(): void {
    // The store is read directly: a double tap can precede the next render.
    const body = normalizeText(getDraft(conversationId));
    if (body === '') {
      return;
    }
    const errorCode = findTextError(body, {maxLength: MAX_MESSAGE_LENGTH});
    if (errorCode !== null) {
      setError(t(`errors.field.${errorCode}`));
    } else if (enqueueMessage(conversationId, body)) {
      changeDraft('');
      onQueued();
    } else {
      setError(t('chat.room.queueFull', {limit: MAX_QUEUE_LENGTH}));
    }
  }

  return (
    <ComposerBar
      value={draft}
      onChangeText={changeDraft}
      onSend={sendDraft}
      placeholder={t('chat.room.placeholder')}
      characterLimit={MAX_MESSAGE_LENGTH}
      error={error}>
      <OfflineBanner message={t('chat.room.offline')} />
    </ComposerBar>
  );
}
