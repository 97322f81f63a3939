import { createStartCursor } from '@/services/entry-reader';
import { buildHistoryItems } from '@/utils/history-items';
import { listDates } from '@/utils/local-date';
import { computeTrend } from '@/utils/trends';

import { exportText, readGoals } from './services';

export async function readHistoryItems(services) {
  const pages = [];
  for (let cursor = createStartCursor(); cursor; cursor = pages.at(-1).nextCursor) {
    pages.push(await services.entryReader.readHistoryPage(cursor));
  }
  return buildHistoryItems(pages, await readGoals(services));
}

/** Sums `totalMl` by date, leaving out dates that total zero. */
export function sumByDate(rows) {
  const totals = {};
  for (const { date, totalMl } of rows) {
    if (totalMl > 0) totals[date] = (totals[date] ?? 0) + totalMl;
  }
  return totals;
}

/** Returns the day totals as each view computes them. `range` must contain every entry. */
export async function readTotalsByView(services, range) {
  const todayDays = await Promise.all(listDates(range).map(services.entryReader.readDay));
  const historyItems = await readHistoryItems(services);
  const trendData = await services.entryReader.readTrendData(range);
  const csvLines = (await exportText(services, 'csv')).trim().split('\n').slice(1);
  const csvRows = csvLines.map((line) => line.split(','));

  return {
    today: sumByDate(todayDays.map((day) => day.total)),
    history: sumByDate(historyItems.flatMap((item) => item.day ?? [])),
    trends: sumByDate(trendData ? computeTrend(trendData, await readGoals(services)).days : []),
    csv: sumByDate(csvRows.map((cells) => ({ date: cells[1], totalMl: Number(cells[3]) }))),
  };
}
