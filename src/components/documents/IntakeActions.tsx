import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Intake, IntakeAction} from '../../services/pdfIntake.service';
import {Button} from '../ui/Button';
import {Divided} from '../ui/Divided';
import {Field} from '../ui/Field';
import {ListRow} from '../ui/ListRow';

const SOURCES = [
  {action: 'scan', icon: 'line-scan'},
  {action: 'files', icon: 'folder-outline'},
  {action: 'gallery', icon: 'image-multiple-outline'},
] as const;

interface IntakeActionsProps {
  intake: Intake;
  offersScan: boolean;
  onAction(action: IntakeAction): void;
  onDone(): void;
}

/** What can be done next: choose a source, add pages and save them, or leave. */
export function IntakeActions({intake, offersScan, onAction, onDone}: IntakeActionsProps) {
  const {t} = useTranslation();
  const sources = SOURCES.filter(({action}) => offersScan || action !== 'scan');

  if (intake.pages.length > 0) {
    return (
      <>
        <Field label={t('documents.addPages')}>
          <View className="flex-row flex-wrap gap-1.5">
            {sources.map(({action}) => (
              <Button
                key={action}
                size="small"
                variant="secondary"
                label={t(`documents.source.${action}.short`)}
                className="grow"
                onPress={() => onAction(action)}
              />
            ))}
          </View>
        </Field>
        <Button
          label={t('documents.savePages', {count: intake.pages.length})}
          icon="check"
          onPress={() => onAction('savePages')}
        />
      </>
    );
  }
  if (intake.pdfs.length > 0) {
    return <Button label={t('common.done')} onPress={onDone} />;
  }
  if (!intake.takesPictures) {
    return <Button label={t('documents.source.files.title')} onPress={() => onAction('files')} />;
  }
  return (
    <View>
      <Divided>
        {sources.map(({action, icon}) => (
          <ListRow
            key={action}
            icon={icon}
            tone="success"
            title={t(`documents.source.${action}.title`)}
            subtitle={t(`documents.source.${action}.hint`)}
            onPress={() => onAction(action)}
          />
        ))}
      </Divided>
    </View>
  );
}
