import { getScaleStatus } from '../lib/scale/formatScale';
import { Badge } from './Badge';

export function ScaleBadge({ sheet }) {
  return <Badge {...getScaleStatus(sheet)} />;
}
