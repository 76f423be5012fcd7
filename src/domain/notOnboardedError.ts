/** Thrown by a read of a row that onboarding creates: before onboarding, or after an erase. */
export class NotOnboardedError extends Error {
  constructor(tableName: string) {
    super(`The ${tableName} table is empty; onboarding has not been completed`);
  }
}
