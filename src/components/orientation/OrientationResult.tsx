import type {Coordinates, OrientationElement} from '@heemfolio/contract';
import {useTranslation} from 'react-i18next';
import type {Side} from '../../utils/orientationSides';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Text} from '../ui/Text';
import {SideList} from './SideList';

interface OrientationResultProps {
  element: OrientationElement;
  /** The next unanswered element. When there is none, all `sides` are listed. */
  nextElement: OrientationElement | undefined;
  sides: Side[];
  position: Coordinates;
  onSelect(element: OrientationElement): void;
  onEdit(element: OrientationElement): void;
}

export function OrientationResult({
  element,
  nextElement,
  sides,
  position,
  onSelect,
  onEdit,
}: OrientationResultProps) {
  const {t} = useTranslation();
  const listedSides = nextElement ? sides.filter(side => side.element === element) : sides;
  return (
    <>
      <Card rows>
        <SideList sides={listedSides} position={position} onEdit={onEdit} />
      </Card>
      {nextElement && (
        <Button
          variant="accent"
          label={t(`orientation.goOn.${nextElement}`)}
          onPress={() => onSelect(nextElement)}
        />
      )}
      <Text variant="caption" className="text-center">
        {t('orientation.sunCaveat')}
      </Text>
    </>
  );
}
