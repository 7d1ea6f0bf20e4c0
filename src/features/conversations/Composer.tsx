import type { Conversation } from '@eight-bells/contract/conversations/conversation';
import { messageText } from '@eight-bells/contract/conversations/message';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { t, wordProblem } from '../../i18n/t';
import { corner, size, space, textGrowth } from '../../theme/tokens';
import { FieldError } from '../../ui/FieldError';
import { IconButton } from '../../ui/IconButton';
import { showNotice } from '../../ui/notice';
import { Picture } from '../../ui/Picture';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { TextBox } from '../../ui/TextBox';
import { discardKeptPhoto, type KeptPhoto } from '../photos/keptPhotos';
import { PhotoChooser } from '../photos/PhotoChooser';
import { useKeptPhotoSource } from '../photos/useKeptPhotoSource';
import { SuggestedReplies } from '../planning/SuggestedReplies';
import { appendDraftText, EMPTY_DRAFT, MAX_DRAFT_LENGTH, updateDraft, useDraft } from './drafts';
import { enqueueDraft } from './outbox';
import { useTypingEmitter } from './TypingIndicator';

const MAX_ATTACHMENTS = 6;

function Attachment({
  photoName,
  position,
  onRemove,
}: {
  photoName: string;
  position: number;
  onRemove: () => void;
}) {
  const label = t('conversations.photo.attached', { position });
  return (
    <View>
      <Picture rounded source={useKeptPhotoSource(photoName)} label={label} style={styles.thumbnail} />
      <IconButton
        kind="outlined"
        icon="close"
        label={t('ui.remove', { label })}
        onPress={onRemove}
        style={styles.remove}
      />
    </View>
  );
}

export function Composer({ conversation }: { conversation: Conversation }) {
  const { id, requestId } = conversation;
  const { text, photoNames } = useDraft(id);
  const emitTyping = useTypingEmitter(id);
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const parsed = messageText.safeParse(text);
  const problem = parsed.error?.issues[0]?.message;
  const canSend = parsed.success && (parsed.data !== '' || photoNames.length > 0);

  function handleChangeText(nextText: string): void {
    updateDraft(id, { text: nextText });
    if (nextText) emitTyping();
  }

  function addPhotos(photos: KeptPhoto[]): void {
    updateDraft(id, { photoNames: [...photoNames, ...photos.map(({ name }) => name)] });
  }

  function removePhoto(photoName: string): void {
    updateDraft(id, { photoNames: photoNames.filter((name) => name !== photoName) });
    void discardKeptPhoto(photoName);
  }

  function sendDraft(): void {
    if (!canSend) return;
    if (!enqueueDraft(id, { text: parsed.data, photoNames })) {
      showNotice({ tone: 'caution', text: t('conversations.outbox.full') });
      return;
    }
    updateDraft(id, EMPTY_DRAFT);
  }

  return (
    <Stack gap="sm">
      {photoNames.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.attachments}>
          {photoNames.map((photoName, index) => (
            <Attachment
              key={photoName}
              photoName={photoName}
              position={index + 1}
              onRemove={() => removePhoto(photoName)}
            />
          ))}
        </ScrollView>
      )}
      <FieldError label={t('conversations.composer.label')} error={problem && wordProblem(problem)} />
      <Row gap="xs" align="flex-end">
        <IconButton
          icon="add-a-photo"
          label={t('photos.add', { count: 1 })}
          disabled={photoNames.length >= MAX_ATTACHMENTS}
          onPress={() => setIsChooserOpen(true)}
        />
        <TextBox
          multiline
          label={t('conversations.composer.label')}
          placeholder={t('conversations.composer.label')}
          value={text}
          onChangeText={handleChangeText}
          maxLength={MAX_DRAFT_LENGTH}
          maxFontSizeMultiplier={textGrowth.large}
          invalid={problem !== undefined}
          trailing={
            <SuggestedReplies
              requestId={requestId}
              draft={text}
              onSelect={(reply) => appendDraftText(id, reply)}
            />
          }
          boxStyle={styles.inputBox}
          style={styles.input}
        />
        <IconButton
          kind="filled"
          icon="send"
          label={t('conversations.composer.send')}
          disabled={!canSend}
          onPress={sendDraft}
        />
      </Row>
      <PhotoChooser
        open={isChooserOpen}
        limit={MAX_ATTACHMENTS - photoNames.length}
        onClose={() => setIsChooserOpen(false)}
        onChosen={addPhotos}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  inputBox: { flex: 1, minHeight: size.touch, alignItems: 'flex-end', borderRadius: corner.sheet },
  // About four lines, which leaves messages visible above the keyboard on a 740-point screen.
  input: { maxHeight: size.textArea, paddingRight: 0 },
  attachments: { gap: space.sm, paddingHorizontal: space.xs },
  thumbnail: { width: size.textArea },
  remove: { position: 'absolute', top: 0, right: 0 },
});
