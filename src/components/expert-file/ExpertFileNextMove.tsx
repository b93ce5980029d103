import type {ExpertFile} from '@heemfolio/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ExpertActions} from '../../hooks/useExpertActions';
import {Button} from '../ui/Button';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {StickyFooter} from '../ui/Screen';

export const MOVE_ICONS = {
  start: 'play-outline',
  book: 'calendar-check',
  report: 'file-upload-outline',
  close: 'archive-outline',
} as const;
export type Move = keyof typeof MOVE_ICONS;

function nextMoveOf({status, appointment}: ExpertFile): Move | undefined {
  switch (status) {
    case 'received':
      return 'start';
    case 'in_progress':
      return 'book';
    case 'appointment_confirmed':
      return appointment && appointment.ownerAnswer !== 'other_time' ? 'report' : 'book';
    case 'report_ready':
      return 'close';
  }
}

interface ExpertFileNextMoveProps {
  file: ExpertFile;
  actions: ExpertActions;
  onBook(): void;
  onPickReport(): void;
}

export function ExpertFileNextMove({file, actions, onBook, onPickReport}: ExpertFileNextMoveProps) {
  const {t} = useTranslation();
  const [isClosing, setClosing] = useState(false);
  const move = nextMoveOf(file);
  if (!move) {
    return null;
  }
  const handlers = {
    start: actions.start,
    book: onBook,
    report: onPickReport,
    close: () => setClosing(true),
  };
  return (
    <StickyFooter>
      <Button
        icon={MOVE_ICONS[move]}
        label={t(`expert.action.${move}`)}
        busy={actions.isBusy}
        onPress={handlers[move]}
        className="flex-1"
      />
      {isClosing && (
        <ConfirmSheet
          title={t('expert.closing.title')}
          message={t('expert.closing.message')}
          confirmLabel={t('expert.action.close')}
          busy={actions.isBusy}
          onConfirm={actions.close}
          onClose={() => setClosing(false)}
        />
      )}
    </StickyFooter>
  );
}
