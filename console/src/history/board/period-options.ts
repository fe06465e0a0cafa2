import {
  getBoardPeriod,
  getBoardPeriodSpan,
  getBoardPeriodUnit,
  type BoardPeriodUnit,
} from '@safety/core/history/board-summary';
import { addPeriods, getPeriod } from '@safety/core/history/periods';
import { range, uniq } from 'es-toolkit';
import type { Option } from '../../lists/filters/options';
import { formatPeriod } from '../figures/time-span';

const LISTED_MONTH_COUNT = 60;

/** "Mar 2030" or "Q1 2030". */
export function formatBoardPeriod(period: string): string {
  return getBoardPeriodUnit(period) === 'month'
    ? formatPeriod(getBoardPeriodSpan(period).since, 'month')
    : period.split('-').reverse().join(' ');
}

/** Newest first, starting with the period that contains `now`. */
export function listPeriodOptions(now: string, unit: BoardPeriodUnit): Option[] {
  const months = range(LISTED_MONTH_COUNT).map((age) => addPeriods(getPeriod(now, 'month'), -age, 'month'));
  const periods = uniq(months.map((month) => getBoardPeriod(month, unit)));
  return periods.map((value) => ({ value, label: formatBoardPeriod(value) }));
}
