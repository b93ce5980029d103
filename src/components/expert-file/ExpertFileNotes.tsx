import {useTranslation} from 'react-i18next';
import {Card} from '../ui/Card';
import {ListRow} from '../ui/ListRow';

export function ExpertFileNotes({noteCount, onOpen}: {noteCount: number; onOpen(): void}) {
  const {t} = useTranslation();
  const hasNotes = noteCount > 0;
  return (
    <Card rows>
      <ListRow
        icon="lock-outline"
        tone={hasNotes ? 'info' : 'neutral'}
        title={t('file.notes.title')}
        subtitle={hasNotes ? t('expert.notes', {count: noteCount}) : t('file.notes.emptyTitle')}
        onPress={onOpen}
      />
    </Card>
  );
}
