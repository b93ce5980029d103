import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Intake, IntakeMove} from '../../services/pdfIntake.service';
import {Button} from '../ui/Button';
import {Divided} from '../ui/Divided';
import {Field} from '../ui/Field';
import {ListRow} from '../ui/ListRow';

const SOURCES = [
  {move: 'scan', icon: 'line-scan'},
  {move: 'files', icon: 'folder-outline'},
  {move: 'gallery', icon: 'image-multiple-outline'},
] as const;

interface IntakeActionsProps {
  intake: Intake;
  offersScan: boolean;
  onMove(move: IntakeMove): void;
  onDone(): void;
}

/** What can be done next: choose a source, add pages and save them, or leave. */
export function IntakeActions({intake, offersScan, onMove, onDone}: IntakeActionsProps) {
  const {t} = useTranslation();
  const sources = SOURCES.filter(({move}) => offersScan || move !== 'scan');

  if (intake.pages.length > 0) {
    return (
      <>
        <Field label={t('documents.addPages')}>
          <View className="flex-row flex-wrap gap-2">
            {sources.map(({move, icon}) => (
              <Button
                key={move}
                size="small"
                variant="secondary"
                icon={icon}
                label={t(`documents.source.${move}.short`)}
                className="grow"
                onPress={() => onMove(move)}
              />
            ))}
          </View>
        </Field>
        <Button
          label={t('documents.savePages', {count: intake.pages.length})}
          icon="check"
          onPress={() => onMove('bind')}
        />
      </>
    );
  }
  if (intake.pdfs.length > 0) {
    return <Button label={t('common.done')} onPress={onDone} />;
  }
  if (!intake.takesPictures) {
    return <Button label={t('documents.source.files.title')} onPress={() => onMove('files')} />;
  }
  return (
    <View>
      <Divided>
        {sources.map(({move, icon}) => (
          <ListRow
            key={move}
            icon={icon}
            tone="success"
            title={t(`documents.source.${move}.title`)}
            subtitle={t(`documents.source.${move}.hint`)}
            onPress={() => onMove(move)}
          />
        ))}
      </Divided>
    </View>
  );
}
