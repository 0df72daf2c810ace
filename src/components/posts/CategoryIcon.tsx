import type {Category} from '@gate-finder/common/api';
import type {ReactElement} from 'react';
import type {ColorName} from '../../utils/theme';
import {Icon} from '../Icon';

interface CategoryIconProps {
  category: Category;
  size: number;
  color: ColorName;
}

export function CategoryIcon({
  category,
  ...iconProps
}: CategoryIconProps): ReactElement {
  return (
    <Icon name={category === 'other' ? 'otherItem' : category} {...iconProps} />
  );
}
