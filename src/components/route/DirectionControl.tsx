import { useTranslation } from 'react-i18next';

import type { DirectionId, Route } from '../../models/api';
import { SegmentedControl } from '../common/SegmentedControl';

interface DirectionControlProps {
  route: Route;
  value: DirectionId;
  onChange: (directionId: DirectionId) => void;
}

export function DirectionControl({ route, value, onChange }: DirectionControlProps) {
  const { t } = useTranslation();
  const options = route.directions.map(({ directionId, headsign }) => ({
    value: directionId,
    label: t('common.towards', { headsign }),
  }));
  return (
    <SegmentedControl
      label={t('common.direction')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
