import type { GoalRecord } from '@/types/model';

import type { SqlConnection } from './connection';

/** Returns every goal record, oldest first. */
export function selectGoals(connection: SqlConnection): Promise<GoalRecord[]> {
  return connection.selectRows(
    'SELECT effective_date AS effectiveDate, goal_ml AS goalMl FROM goals ORDER BY effective_date',
  );
}

export async function insertGoals(connection: SqlConnection, goals: GoalRecord[]): Promise<void> {
  await connection.runStatement(
    `INSERT INTO goals (effective_date, goal_ml)
     SELECT value ->> 'effectiveDate', value ->> 'goalMl' FROM json_each(?)`,
    [JSON.stringify(goals)],
  );
}

/** Makes `goal` the latest record. Later records exist only after the date has moved backward. */
export async function replaceLatestGoal(
  connection: SqlConnection,
  goal: GoalRecord,
): Promise<void> {
  await connection.runStatement('DELETE FROM goals WHERE effective_date >= ?', [
    goal.effectiveDate,
  ]);
  await insertGoals(connection, [goal]);
}
