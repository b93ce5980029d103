import type {ExpertFile} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import {FileStatusBadge} from '../file/FileStatusBadge';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Header} from '../ui/Header';
import {Screen, ScreenScroll} from '../ui/Screen';
import {Text} from '../ui/Text';
import {MOVE_ICONS, type Move} from './ExpertFileNextMove';

/** All that an expert still sees once the owner has asked for deletion. */
export function ExpertFileWithheld({file, onBack}: {file: ExpertFile; onBack(): void}) {
  const {t} = useTranslation();
  return (
    <Screen>
      <Header
        overline={file.fileNumber ?? undefined}
        title={t('expert.withheld')}
        onBack={onBack}
      />
      <ScreenScroll>
        <Card>
          <FileStatusBadge status={file.status} hasVisit={false} />
          <Text>{t('expert.withheldMessage')}</Text>
        </Card>
        {(Object.keys(MOVE_ICONS) as Move[]).map(move => (
          <Button
            key={move}
            disabled
            variant="secondary"
            icon={MOVE_ICONS[move]}
            label={t(`expert.action.${move}`)}
          />
        ))}
      </ScreenScroll>
    </Screen>
  );
}
