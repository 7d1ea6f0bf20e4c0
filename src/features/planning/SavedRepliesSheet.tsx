import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { newSavedReply, type SavedReply } from '@eight-bells/contract/planning/savedReply';
import { StyleSheet } from 'react-native';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n/t';
import { space } from '../../theme/tokens';
import { confirm } from '../../ui/confirm';
import { FormError } from '../../ui/FormError';
import { IconButton } from '../../ui/IconButton';
import { Loaded } from '../../ui/Loaded';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/Sheet';
import { Tappable } from '../../ui/Tappable';
import { TextField } from '../../ui/TextField';
import { Words } from '../../ui/Words';
import { SubmitButton } from '../accounts/SubmitButton';
import { useSavedReplies } from './useSavedReplies';

const WRITE_OPTIONS = { refreshes: ['/captain/replies'] };

function ReplyList({ replies, onSelect }: { replies: SavedReply[]; onSelect: (text: string) => void }) {
  const removeReply = useWrite(planningRoutes.removeReply, WRITE_OPTIONS);
  if (replies.length === 0) return <Words tone="soft">{t('planning.replies.empty')}</Words>;

  async function confirmRemoval({ id, text }: SavedReply) {
    const isConfirmed = await confirm({
      title: t('planning.replies.removeTitle'),
      body: text,
      confirmLabel: t('planning.replies.removeConfirm'),
      danger: true,
    });
    if (isConfirmed) removeReply.mutate({ params: { id } });
  }

  return (
    <>
      <Words tone="soft">{t('planning.replies.hint')}</Words>
      <FormError error={removeReply.error} />
      <RowGroup>
        {replies.map((reply) => (
          <Row key={reply.id}>
            <Tappable aria-label={reply.text} onPress={() => onSelect(reply.text)} style={styles.reply}>
              <Words numberOfLines={3}>{reply.text}</Words>
            </Tappable>
            <IconButton
              icon="delete-outline"
              label={t('planning.replies.remove', { text: reply.text })}
              onPress={() => confirmRemoval(reply)}
              style={styles.remove}
            />
          </Row>
        ))}
      </RowGroup>
    </>
  );
}

interface SavedRepliesSheetProps {
  draft: string;
  onSelect: (text: string) => void;
  onClose: () => void;
}

export function SavedRepliesSheet({ draft, onSelect, onClose }: SavedRepliesSheetProps) {
  const query = useSavedReplies();
  const saveReply = useWrite(planningRoutes.saveReply, WRITE_OPTIONS);
  const { control, submit, reset, formState } = useSchemaForm(newSavedReply, { text: draft });
  const submitReply = submit(async (body) => {
    await saveReply.mutateAsync({ body });
    reset({ text: '' });
  });
  return (
    <Sheet
      title={t('planning.replies.savedTitle')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton control={control} label={t('planning.replies.save')} onPress={submitReply} />}
    >
      <Loaded query={query}>{({ items }) => <ReplyList replies={items} onSelect={onSelect} />}</Loaded>
      <TextField control={control} name="text" label={t('planning.replies.newReply')} preset="multiline" />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reply: { flex: 1, justifyContent: 'center', paddingVertical: space.md },
  remove: { marginRight: -space.sm },
});
